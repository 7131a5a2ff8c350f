package main

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/entitlement/storetest"
	"sijil/server/internal/testserver"
)

func writeKeyFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "key")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

// startWithProductionStores sets both stores' settings and sends their requests through httpClient.
func startWithProductionStores(t *testing.T, appStore *storetest.AppStore, playStore *storetest.PlayStore, httpClient *http.Client) testserver.User {
	t.Helper()
	t.Setenv("APP_STORE_BUNDLE_ID", appStore.Config.BundleID)
	t.Setenv("APP_STORE_ISSUER_ID", appStore.Config.IssuerID)
	t.Setenv("APP_STORE_KEY_ID", appStore.Config.KeyID)
	t.Setenv("APP_STORE_PRIVATE_KEY_FILE", writeKeyFile(t, appStore.Config.PrivateKey))
	t.Setenv("PLAY_STORE_PACKAGE_NAME", playStore.Config.PackageName)
	t.Setenv("PLAY_STORE_SERVICE_ACCOUNT_FILE", writeKeyFile(t, playStore.Config.ServiceAccountKey))
	stores, err := newStores(t.Context(), httpClient)
	require.NoError(t, err)
	return testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Stores = stores }).NewUser()
}

func TestProductionRefusesTheFakeReceipt(t *testing.T) {
	appStore, playStore := storetest.NewAppStore(t), storetest.NewPlayStore(t)
	user := startWithProductionStores(t, appStore, playStore, playStore.HTTPClient)

	for _, platform := range []apitypes.StorePlatform{"ios", "android"} {
		response := user.Post("/entitlement/verify", apitypes.VerifyReceiptRequest{Platform: platform, Receipt: "fake-sijil_pro_yearly"})

		response.RequireError(http.StatusBadRequest, apitypes.ErrorCodeReceiptInvalid)
	}
}

func TestProductionTrustsOnlyApplesRoot(t *testing.T) {
	appStore, playStore := storetest.NewAppStore(t), storetest.NewPlayStore(t)
	user := startWithProductionStores(t, appStore, playStore, appStore.HTTPClient)
	receipt := appStore.Put(storetest.AppleSubscription{})

	response := user.Post("/entitlement/verify", apitypes.VerifyReceiptRequest{Platform: "ios", Receipt: receipt})

	response.RequireError(http.StatusBadRequest, apitypes.ErrorCodeReceiptInvalid)
}

func TestProductionAcceptsAPurchaseThatGooglePlayConfirms(t *testing.T) {
	appStore, playStore := storetest.NewAppStore(t), storetest.NewPlayStore(t)
	user := startWithProductionStores(t, appStore, playStore, playStore.HTTPClient)
	token := playStore.Put(storetest.PlaySubscription{})

	response := user.Post("/entitlement/verify", apitypes.VerifyReceiptRequest{Platform: "android", Receipt: token})

	assert.Equal(t, apitypes.EntitlementStateTierPro, testserver.Decode[apitypes.EntitlementState](response).Tier)
}

func TestIncompleteStoreSettingsStopTheStart(t *testing.T) {
	t.Setenv("PLAY_STORE_PACKAGE_NAME", "app.sijil")

	_, err := newStores(t.Context(), storetest.NewPlayStore(t).HTTPClient)

	assert.ErrorContains(t, err, "PLAY_STORE_SERVICE_ACCOUNT_FILE")
}
