package testserver

import (
	"net/url"
	"slices"

	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
)

// Page is one response of a pull.
type Page struct {
	Records []Record `json:"records"`
	Cursor  string   `json:"cursor"`
	HasMore bool     `json:"hasMore"`
}

// NewPushRequest returns the body of a push.
func NewPushRequest(operations ...Operation) map[string]any {
	return map[string]any{"operations": append([]Operation{}, operations...)}
}

// Push returns the outcome of each operation: "applied", "superseded" or the rejection code.
func (c Client) Push(operations ...Operation) []string {
	c.tb.Helper()
	results := Decode[apitypes.PushResponse](c.Post("/sync/push", NewPushRequest(operations...))).Results
	require.Len(c.tb, results, len(operations))
	outcomes := make([]string, len(results))
	for index, result := range results {
		require.Equal(c.tb, operations[index].ID, result.ID)
		outcomes[index] = string(result.Status)
		if result.Status == apitypes.OperationResultStatusRejected {
			outcomes[index] = string(*result.Code)
		}
	}
	return outcomes
}

// Save pushes operations and requires that all are applied.
func (c Client) Save(operations ...Operation) {
	c.tb.Helper()
	require.Equal(c.tb, slices.Repeat([]string{"applied"}, len(operations)), c.Push(operations...))
}

// RequestPage sends a pull. since is empty for a first pull.
func (c Client) RequestPage(table apitypes.TableName, since string) Response {
	c.tb.Helper()
	query := url.Values{"table": {string(table)}}
	if since != "" {
		query.Set("since", since)
	}
	return c.Get("/sync?" + query.Encode())
}

// PullPage returns the page after since.
func (c Client) PullPage(table apitypes.TableName, since string) Page {
	c.tb.Helper()
	return Decode[Page](c.RequestPage(table, since))
}

// Pull returns the first page of records and tombstones.
func (c Client) Pull(table apitypes.TableName) []Record {
	c.tb.Helper()
	return c.PullPage(table, "").Records
}

// SyncStatus returns the response of GET /sync/status.
func (c Client) SyncStatus() apitypes.SyncStatus {
	c.tb.Helper()
	return Decode[apitypes.SyncStatus](c.Get("/sync/status"))
}

// StartPro gives the user an active subscription through the fake store.
func (c Client) StartPro() {
	c.tb.Helper()
	c.verifyReceipt("active")
}

// EndPro lets the subscription of StartPro lapse.
func (c Client) EndPro() {
	c.tb.Helper()
	c.verifyReceipt("expired")
}

func (c Client) verifyReceipt(receipt string) {
	c.tb.Helper()
	request := apitypes.VerifyReceiptRequest{Platform: apitypes.StorePlatformIos, Receipt: receipt}
	Decode[apitypes.EntitlementState](c.Post("/entitlement/verify", request))
}
