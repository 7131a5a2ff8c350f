package appstore_test

import (
	"crypto/sha256"
	"encoding/hex"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/entitlement"
	"sijil/server/internal/entitlement/appstore"
	"sijil/server/internal/entitlement/storetest"
)

func TestEmbeddedRootIsAppleRootCAG3(t *testing.T) {
	t.Parallel()
	root, err := appstore.ParseAppleRoot()
	require.NoError(t, err)

	digest := sha256.Sum256(root.Raw)

	assert.Equal(t, "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179", hex.EncodeToString(digest[:]))
}

func TestVerifyReceiptRefusesAFlawedChainUnderTheTrustedRoot(t *testing.T) {
	t.Parallel()
	cases := map[string]func(storetest.ChainTemplates){
		"leaf without Apple's extension":         func(chain storetest.ChainTemplates) { chain.Leaf.ExtraExtensions = nil },
		"intermediate without Apple's extension": func(chain storetest.ChainTemplates) { chain.Intermediate.ExtraExtensions = nil },
		"intermediate that is not a CA":          func(chain storetest.ChainTemplates) { chain.Intermediate.IsCA = false },
		"leaf that expired before the signature": func(chain storetest.ChainTemplates) { chain.Leaf.NotAfter = time.Now().Add(-time.Hour) },
	}
	for name, addFlaw := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			store := storetest.NewAppStore(t)
			store.Chain = storetest.NewChain(t, addFlaw)

			_, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, store.Put(storetest.AppleSubscription{}))

			assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
		})
	}
}

func TestVerifyReceiptRefusesAnotherSigner(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)
	store.Put(storetest.AppleSubscription{})
	trusted, other := store.Chain, storetest.NewChain(t)
	cases := map[string]storetest.Chain{
		"another root":                      other,
		"another chain naming the root":     {LeafKey: other.LeafKey, Header: []string{other.Header[0], other.Header[1], trusted.Header[2]}},
		"another leaf in the trusted chain": {LeafKey: other.LeafKey, Header: []string{other.Header[0], trusted.Header[1], trusted.Header[2]}},
		"another key for the trusted chain": {LeafKey: other.LeafKey, Header: trusted.Header},
		"two certificates":                  {LeafKey: trusted.LeafKey, Header: trusted.Header[:2]},
		"no certificates":                   {LeafKey: trusted.LeafKey},
	}
	for name, signer := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			receipt := signer.Sign(t, storetest.AppleSubscription{}.BuildTransaction())

			_, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

			assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
		})
	}
}

func TestVerifyReceiptRefusesAnUnsignedToken(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)
	store.Put(storetest.AppleSubscription{})
	token := jwt.NewWithClaims(jwt.SigningMethodNone, storetest.AppleSubscription{}.BuildTransaction())
	token.Header["x5c"] = store.Chain.Header
	receipt, err := token.SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, err = store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

	assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestVerifyReceiptAcceptsALeafThatExpiredAfterTheSignature(t *testing.T) {
	t.Parallel()
	store := storetest.NewAppStore(t)
	store.Chain = storetest.NewChain(t, func(chain storetest.ChainTemplates) { chain.Leaf.NotAfter = time.Now().Add(-time.Hour) })
	receipt := store.Put(storetest.AppleSubscription{SignedAt: time.Now().Add(-2 * time.Hour)})

	_, err := store.NewClient().VerifyReceipt(t.Context(), uuid.Nil, receipt)

	assert.NoError(t, err)
}

func FuzzVerifyReceipt(f *testing.F) {
	store := storetest.NewAppStore(f)
	client := store.NewClient()
	store.Put(storetest.AppleSubscription{})
	// Each fuzzing process generates its own chain, so no input can carry a trusted signature.
	untrusted := storetest.NewChain(f).Sign(f, storetest.AppleSubscription{}.BuildTransaction())
	header, _, _ := strings.Cut(untrusted, ".")
	for _, seed := range []string{untrusted, header + ".bnVsbA.", "eyJhbGciOiJFUzI1NiIsIng1YyI6WzEsbnVsbCx7fV19.e30.AA", "..", "\x00"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, receipt string) {
		_, err := client.VerifyReceipt(t.Context(), uuid.Nil, receipt)

		assert.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
	})
}
