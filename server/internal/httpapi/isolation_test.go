package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

func TestNoRouteReadsOrChangesTheDataOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.NewUser()
	owner.StartPro()
	vehicle := testserver.NewVehicle().With("nickname", "Private nickname")
	entry, attachment := testserver.NewFuelEntry(vehicle), testserver.NewAttachment(vehicle, vehicle)
	owner.Save(vehicle, entry, attachment)
	photoPath, ownerPhoto := "/attachments/"+attachment.RecordID()+"/content", testserver.EncodeJPEG(t, 8, 8)
	require.Equal(t, http.StatusNoContent, owner.Send(http.MethodPut, photoPath, http.Header{"Content-Type": {"image/jpeg"}}, ownerPhoto).Status)
	cursors := owner.SyncStatus().Cursors

	// One query and one body name the owner in every field that any route reads.
	query := "?table=vehicles&userId=" + owner.ID.String()
	jsonBody, err := json.Marshal(map[string]any{
		"id": owner.ID, "userId": owner.ID, "email": owner.Email, "password": "another password", "token": owner.ID,
		"idToken": owner.ID, "platform": "ios", "receipt": "expired", "signedPayload": owner.ID,
		"operations": []testserver.Operation{entry.Edit("total", "1.00"), attachment.Delete(), vehicle.Delete()},
	})
	require.NoError(t, err)
	bodyByContentType := map[string][]byte{"application/json": jsonBody, "image/jpeg": testserver.EncodeJPEG(t, 16, 16)}

	for _, r := range listContractRoutes(t) {
		otherUser := server.NewUser()
		otherUser.StartPro()

		response := otherUser.Send(r.method, r.formatPath(attachment.RecordID())+query, r.buildHeader(), bodyByContentType[r.buildHeader().Get("Content-Type")])

		assert.Less(t, response.Status, http.StatusInternalServerError, r.path)
		for _, private := range []string{owner.ID.String(), owner.Email, "Private nickname", string(ownerPhoto)} {
			assert.NotContains(t, string(response.Body), private, r.path)
		}
	}

	status := owner.SyncStatus()
	assert.Equal(t, cursors, status.Cursors)
	assert.Equal(t, apitypes.EntitlementStateTierPro, status.Entitlement.Tier)
	assert.Equal(t, []testserver.Record{entry.Record}, owner.Pull(apitypes.TableNameFuelEntries))
	assert.Equal(t, ownerPhoto, owner.Get(photoPath).Body)
}

func TestVehicleOfAnotherUserIsNotFound(t *testing.T) {
	t.Parallel()
	server, vehicle := testserver.New(t), testserver.NewVehicle()
	server.NewUser().Save(vehicle)

	assert.Equal(t, []string{"VEHICLE_NOT_FOUND"}, server.NewUser().Push(testserver.NewFuelEntry(vehicle)))
}

func TestTwoUsersCanHoldTheSameRecordId(t *testing.T) {
	t.Parallel()
	server, vehicle := testserver.New(t), testserver.NewVehicle()
	first, second, secondsVehicle := server.NewUser(), server.NewUser(), vehicle.With("nickname", "Second")
	first.Save(vehicle)

	second.Save(secondsVehicle)

	assert.Equal(t, []testserver.Record{vehicle.Record}, first.Pull(apitypes.TableNameVehicles))
	assert.Equal(t, []testserver.Record{secondsVehicle.Record}, second.Pull(apitypes.TableNameVehicles))
}
