FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /sijil-server ./cmd/sijil-server

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /sijil-server /sijil-server
EXPOSE 8080
ENTRYPOINT ["/sijil-server"]
