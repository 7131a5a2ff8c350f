package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	_ "embed"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// appleRootDER is Apple's public certificate "Apple Root CA - G3". It expires on 2039-04-30.
//
//go:embed apple-root-ca-g3.der
var appleRootDER []byte

// Apple's root also signs developers' certificates, so only these extensions prove that the
// App Store is the signer.
var (
	receiptSigningOID     = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	developerRelationsOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// ParseAppleRoot returns the certificate that every payload of the App Store chains to.
func ParseAppleRoot() (*x509.Certificate, error) {
	return x509.ParseCertificate(appleRootDER)
}

// signedClaims is embedded in every signed payload.
type signedClaims struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

// getSigningTime is when the certificates must be valid. As in Apple's library, it defaults to now.
func (c signedClaims) getSigningTime() time.Time {
	if c.SignedDate == 0 {
		return time.Now()
	}
	return time.UnixMilli(c.SignedDate)
}

type signedPayload interface {
	jwt.Claims
	getSigningTime() time.Time
}

// verifySignature decodes jws into payload if its certificate chain ends at root.
func verifySignature(jws string, root *x509.Certificate, payload signedPayload) error {
	// The parser decodes the payload before it asks for the key, so SignedDate is set.
	findKey := func(token *jwt.Token) (any, error) {
		leaf, err := verifyChain(token.Header["x5c"], root, payload.getSigningTime())
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}
	_, err := jwt.ParseWithClaims(jws, payload, findKey, jwt.WithValidMethods([]string{"ES256"}))
	return err
}

// verifyChain returns the leaf of an x5c header. It ignores the header's own root.
func verifyChain(header any, root *x509.Certificate, signingTime time.Time) (*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	leaf, err := parseCertificate(entries[0], receiptSigningOID)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseCertificate(entries[1], developerRelationsOID)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}

	options := x509.VerifyOptions{
		Roots:         x509.NewCertPool(),
		Intermediates: x509.NewCertPool(),
		CurrentTime:   signingTime,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(root)
	options.Intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(options)
	if err != nil {
		return nil, err
	}
	if len(chains[0]) != chainLength {
		return nil, errors.New("leaf certificate is not signed by the intermediate")
	}
	return leaf, nil
}

func parseCertificate(entry any, requiredOID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, _ := entry.(string)
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	isRequired := func(extension pkix.Extension) bool { return extension.Id.Equal(requiredOID) }
	if !slices.ContainsFunc(certificate.Extensions, isRequired) {
		return nil, fmt.Errorf("extension %s is missing", requiredOID)
	}
	return certificate, nil
}
