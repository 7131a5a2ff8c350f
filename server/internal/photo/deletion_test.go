package photo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDeletingAnAttachmentDeletesOnlyItsObject(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPhoto()
	f.deleteRecord("attachments", f.addPhoto())

	require.NoError(t, f.runDeletionJob())

	assert.Equal(t, 1, f.countObjects())
}

func TestDeletingAnEntryDeletesItsObjects(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPhoto()
	f.deleteRecord("expenseEntries", f.expenseID)

	require.NoError(t, f.runDeletionJob())

	assert.Zero(t, f.countObjects())
}

func TestDeletingAVehicleDeletesItsObjects(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPhoto()
	f.deleteRecord("vehicles", f.vehicleID)

	require.NoError(t, f.runDeletionJob())

	assert.Zero(t, f.countObjects())
}

func TestDeletingAnAccountDeletesItsObjects(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPhoto()
	require.Equal(t, http.StatusNoContent, f.user.Send(http.MethodDelete, "/account", nil, nil).Status)

	require.NoError(t, f.runDeletionJob())

	assert.Zero(t, f.countObjects())
}

func TestDeletionStaysQueuedDuringAStorageOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.deleteRecord("attachments", f.addPhoto())
	f.isStorageDown.Store(true)
	require.Error(t, f.runDeletionJob())
	f.isStorageDown.Store(false)

	require.NoError(t, f.runDeletionJob())

	assert.Zero(t, f.countObjects())
}

func TestRestoredAttachmentKeepsItsNewUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.addPhoto()
	f.deleteRecord("attachments", id)
	f.pushAttachment(id)
	require.Equal(t, http.StatusNoContent, uploadPhoto(f.user, id, f.content).Status)

	require.NoError(t, f.runDeletionJob())

	assert.Equal(t, 1, f.countObjects())
}
