// Package appstore verifies StoreKit 2 transactions and reads subscriptions from the
// App Store Server API.
package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sijil/server/internal/entitlement"
)

// Config holds the app's identity and its In-App Purchase key from App Store Connect.
type Config struct {
	BundleID string `env:"APP_STORE_BUNDLE_ID"`
	IssuerID string `env:"APP_STORE_ISSUER_ID"`
	KeyID    string `env:"APP_STORE_KEY_ID"`
	// PrivateKey is the PEM text of the .p8 file.
	PrivateKey string `env:"APP_STORE_PRIVATE_KEY_FILE,file"`
}

// Client implements entitlement.AppStore.
type Client struct {
	config     Config
	privateKey *ecdsa.PrivateKey
	root       *x509.Certificate
	httpClient *http.Client
}

// NewClient returns a Client that trusts the payloads whose certificates chain to root.
func NewClient(config Config, root *x509.Certificate, httpClient *http.Client) (*Client, error) {
	if config.BundleID == "" || config.IssuerID == "" || config.KeyID == "" || config.PrivateKey == "" {
		return nil, errors.New("APP_STORE_BUNDLE_ID, APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and " +
			"APP_STORE_PRIVATE_KEY_FILE must be set together")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	return &Client{config: config, privateKey: privateKey, root: root, httpClient: httpClient}, nil
}

type transactionPayload struct {
	signedClaims
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	OriginalTransactionID string `json:"originalTransactionId"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

type notificationPayload struct {
	signedClaims
	Data struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

// VerifyReceipt takes only the subscription's identity from receipt and asks the App Store for its
// state, because a signed transaction still verifies after a refund.
func (c *Client) VerifyReceipt(ctx context.Context, _ uuid.UUID, receipt string) (entitlement.Subscription, error) {
	storeID, err := c.identifySubscription(receipt)
	if err != nil {
		return entitlement.Subscription{}, err
	}
	return c.FetchSubscription(ctx, storeID)
}

// VerifyNotification implements entitlement.AppStore for App Store Server Notifications V2.
func (c *Client) VerifyNotification(signedPayload string) (string, error) {
	var notification notificationPayload
	if err := verifySignature(signedPayload, c.root, &notification); err != nil {
		return "", fmt.Errorf("%w: %w", entitlement.ErrInvalidReceipt, err)
	}
	if notification.Data.SignedTransactionInfo == "" {
		return "", nil
	}
	return c.identifySubscription(notification.Data.SignedTransactionInfo)
}

// identifySubscription returns the StoreID of a signed transaction. The id starts with the
// environment, which selects the API host and keeps the two environments' ids apart.
func (c *Client) identifySubscription(signedTransaction string) (string, error) {
	transaction, err := c.verifyTransaction(signedTransaction)
	if err != nil {
		return "", fmt.Errorf("%w: %w", entitlement.ErrInvalidReceipt, err)
	}
	return transaction.Environment + ":" + transaction.OriginalTransactionID, nil
}

func (c *Client) verifyTransaction(signedTransaction string) (transactionPayload, error) {
	var transaction transactionPayload
	if err := verifySignature(signedTransaction, c.root, &transaction); err != nil {
		return transaction, err
	}
	switch {
	case transaction.BundleID != c.config.BundleID:
		return transaction, fmt.Errorf("bundleId is %q, expected %q", transaction.BundleID, c.config.BundleID)
	case findAPIURL(transaction.Environment) == "":
		return transaction, fmt.Errorf("environment %q is not supported", transaction.Environment)
	case !entitlement.IsProProduct(transaction.ProductID):
		return transaction, fmt.Errorf("productId %q is not a Pro product", transaction.ProductID)
	}
	return transaction, nil
}
