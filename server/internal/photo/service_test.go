package photo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/photo"
	"sijil/server/internal/testserver"
)

func TestDownloadReturnsTheUploadedPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.addPhoto()

	assert.Equal(t, f.content, f.user.Get(getContentPath(id)).Body)
}

func TestDownloadBeforeTheUploadIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.addAttachment()

	f.user.Get(getContentPath(id)).RequireError(http.StatusNotFound, apitypes.ErrorCodeNotFound)
}

func TestDownloadWorksAfterProLapses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.addPhoto()
	f.verifyReceipt("expired")

	assert.Equal(t, f.content, f.user.Get(getContentPath(id)).Body)
}

func TestDownloadOfAnotherUsersPhotoIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.addPhoto()

	f.server.NewUser().Get(getContentPath(id)).RequireError(http.StatusNotFound, apitypes.ErrorCodeNotFound)
}

func TestUploadToAnotherUsersAttachmentIsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.addAttachment()

	uploadPhoto(f.server.NewUser(), id, f.content).RequireError(http.StatusNotFound, apitypes.ErrorCodeNotFound)
}

func TestUploadRefusesContentThatIsNotJPEG(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := uploadPhoto(f.user, f.addAttachment(), []byte("<html></html>"))

	response.RequireError(http.StatusUnsupportedMediaType, apitypes.ErrorCodeUnsupportedMediaType)
}

func TestUploadRefusesAFileOverTheSizeLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := uploadPhoto(f.user, f.addAttachment(), make([]byte, photo.MaxBytes+1))

	response.RequireError(http.StatusRequestEntityTooLarge, apitypes.ErrorCodePayloadTooLarge)
}

func TestUploadRefusesAnImageOverTheEdgeLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := uploadPhoto(f.user, f.addAttachment(), testserver.EncodeJPEG(t, 8001, 1))

	response.RequireError(http.StatusRequestEntityTooLarge, apitypes.ErrorCodePayloadTooLarge)
}

func TestUploadRefusesAPhotoOverTheQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPhoto()
	f.addPhoto()

	uploadPhoto(f.user, f.addAttachment(), f.content).RequireError(http.StatusForbidden, apitypes.ErrorCodeQuotaExceeded)
}

func TestRepeatedUploadCountsOnceTowardTheQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPhoto()
	id := f.addPhoto()

	assert.Equal(t, http.StatusNoContent, uploadPhoto(f.user, id, f.content).Status)
}

func TestDeletingAPhotoFreesItsQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPhoto()
	f.deleteRecord("attachments", f.addPhoto())

	assert.Equal(t, http.StatusNoContent, uploadPhoto(f.user, f.addAttachment(), f.content).Status)
}

func TestUploadDuringAStorageOutageIsRetryable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.isStorageDown.Store(true)

	response := uploadPhoto(f.user, f.addAttachment(), f.content)

	response.RequireError(http.StatusServiceUnavailable, apitypes.ErrorCodeServiceUnavailable)
}
