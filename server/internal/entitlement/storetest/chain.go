package storetest

import (
	"cmp"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// Chain is a generated certificate chain that signs payloads as the App Store does.
type Chain struct {
	Root *x509.Certificate
	// Header is the x5c header: the leaf, the intermediate and the root.
	Header  []string
	LeafKey *ecdsa.PrivateKey
}

// ChainTemplates are the certificates of a Chain before they are signed.
type ChainTemplates struct {
	Root, Intermediate, Leaf *x509.Certificate
}

// NewChain returns a valid chain, unless one of edits changes its certificates.
func NewChain(tb testing.TB, edits ...func(ChainTemplates)) Chain {
	tb.Helper()
	templates := ChainTemplates{Root: newTemplate("root"), Intermediate: newTemplate("intermediate"), Leaf: newTemplate("leaf")}
	templates.Intermediate.ExtraExtensions = newMarker(1, 2, 840, 113635, 100, 6, 2, 1)
	templates.Leaf.ExtraExtensions = newMarker(1, 2, 840, 113635, 100, 6, 11, 1)
	templates.Leaf.IsCA = false
	for _, edit := range edits {
		edit(templates)
	}

	root, rootKey := issueCertificate(tb, templates.Root, nil, nil)
	intermediate, intermediateKey := issueCertificate(tb, templates.Intermediate, root, rootKey)
	leaf, leafKey := issueCertificate(tb, templates.Leaf, intermediate, intermediateKey)
	encode := base64.StdEncoding.EncodeToString
	return Chain{Root: root, Header: []string{encode(leaf.Raw), encode(intermediate.Raw), encode(root.Raw)}, LeafKey: leafKey}
}

// Sign returns payload as a JWS.
func (c Chain) Sign(tb testing.TB, payload jwt.MapClaims) string {
	tb.Helper()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	token.Header["x5c"] = c.Header
	signed, err := token.SignedString(c.LeafKey)
	require.NoError(tb, err)
	return signed
}

func newTemplate(name string) *x509.Certificate {
	return &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             time.Now().AddDate(-1, 0, 0),
		NotAfter:              time.Now().AddDate(1, 0, 0),
		IsCA:                  true,
		BasicConstraintsValid: true,
	}
}

func newMarker(oid ...int) []pkix.Extension {
	return []pkix.Extension{{Id: oid, Value: asn1.NullBytes}}
}

// issueCertificate returns a self-signed certificate when issuer is nil.
func issueCertificate(tb testing.TB, template, issuer *x509.Certificate, issuerKey *ecdsa.PrivateKey) (*x509.Certificate, *ecdsa.PrivateKey) {
	tb.Helper()
	key := generateKey(tb)
	der, err := x509.CreateCertificate(rand.Reader, template, cmp.Or(issuer, template), key.Public(), cmp.Or(issuerKey, key))
	require.NoError(tb, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(tb, err)
	return certificate, key
}

func generateKey(tb testing.TB) *ecdsa.PrivateKey {
	tb.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(tb, err)
	return key
}
