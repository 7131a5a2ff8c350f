version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - containedctx
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - forbidigo
    - gocognit
    - gocritic
    - godox
    - gosec
    - intrange
    - lll
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - nosprintfhostport
    - predeclared
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files:
            [
              '**/server/internal/**',
              '**/server/cmd/**',
              '!$test',
              '!**/internal/test*/**',
              '!**/*test/*.go',
            ]
          deny:
            - { pkg: sijil/server/dev, desc: fakes enter only through the dev entry point }
            - { pkg: sijil/server/internal/test, desc: the test kit is for tests }
            - { pkg: github.com/alicebob/miniredis, desc: production uses REDIS_URL }
            - { pkg: github.com/gin-contrib/cors, desc: only the browser preview needs CORS }
        http:
          files:
            [
              '**/server/internal/**',
              '!$test',
              '!**/internal/httpapi/**',
              '!**/internal/app/**',
              '!**/internal/test*/**',
            ]
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: feature packages take a context.Context }
            - { pkg: github.com/gorilla/websocket, desc: connections belong to httpapi }
            - { pkg: sijil/server/internal/httpapi, desc: httpapi imports the feature packages }
            - { pkg: sijil/server/internal/app$, desc: app imports the feature packages }
            - { pkg: sijil/server/internal/config, desc: entry points read the environment }
        jobs:
          files: ['!**/internal/jobs/**']
          deny:
            - { pkg: github.com/hibiken/asynq, desc: use internal/jobs }
    errcheck:
      # An error from releasing a resource leaves nothing to do.
      exclude-functions:
        - (io.ReadCloser).Close
        - (net.Conn).Close
        - (*database/sql.DB).Close
        - (*github.com/gorilla/websocket.Conn).Close
        - (*github.com/jackc/pgx/v5.Conn).Close
        - (*github.com/redis/go-redis/v9.Client).Close
        - os.RemoveAll
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      forbid:
        - { pattern: '^(fmt\.Print.*|print|println|log\..*)$', msg: use slog }
        - { pattern: '^os\.(Getenv|LookupEnv)$', msg: declare the setting in an env-tagged struct }
    gocognit:
      min-complexity: 25
    lll:
      line-length: 160
    nolintlint:
      require-explanation: true
      require-specific: true
    sloglint:
      key-naming-case: snake
  exclusions:
    rules:
      - path: ^(bench|dev)/
        linters: [forbidigo]
      # Development code holds published logins and builds its own binary.
      - path: ^dev/
        linters: [gosec]
        text: G101|G204
      # Translated sentences are long, and some mention a password.
      - path: ^internal/pages/catalogs\.go
        linters: [gosec, lll]
      # Tests use fixed credentials, weak randomness and files of their own.
      - path: (_test\.go|^internal/test|test/)
        linters: [gosec, forbidigo]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [sijil/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
