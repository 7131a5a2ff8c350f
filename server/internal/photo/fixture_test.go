package photo_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/app"
	"sijil/server/internal/photo"
	"sijil/server/internal/photo/s3storage"
	"sijil/server/internal/testserver"
)

const bucketName = "photos"

// fixture is a Pro user with one vehicle and one expense, on a server whose quota holds two photos.
type fixture struct {
	t             *testing.T
	server        *testserver.Server
	user          testserver.User
	bucket        *s3mem.Backend
	isStorageDown atomic.Bool
	content       []byte
	vehicleID     uuid.UUID
	expenseID     uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, bucket: s3mem.New(), content: testserver.EncodeJPEG(t, 40, 30), vehicleID: uuid.New(), expenseID: uuid.New()}
	storage := f.startStorage()
	f.server = testserver.New(t, func(dependencies *app.Dependencies) {
		dependencies.Photos = photo.Options{Storage: storage, QuotaBytes: int64(2 * len(f.content))}
	})
	f.user = f.server.NewUser()
	f.verifyReceipt("active")
	f.push("vehicles", f.vehicleID, map[string]any{
		"createdAt": "2026-01-01T08:00:00.000Z", "nickname": "Daily", "make": "Toyota", "model": "Corolla",
		"year": 2019, "fuelType": "petrol", "unit": "km", "startOdometer": 0,
	})
	f.push("expenseEntries", f.expenseID, map[string]any{
		"vehicleId": f.vehicleID, "date": "2026-09-08", "category": "wash", "amount": "40.00",
	})
	return f
}

func (f *fixture) startStorage() photo.Storage {
	require.NoError(f.t, f.bucket.CreateBucket(bucketName))
	handler := gofakes3.New(f.bucket).Server()
	s3Server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if f.isStorageDown.Load() {
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(w, r)
	}))
	f.t.Cleanup(s3Server.Close)
	awsConfig := aws.Config{
		Region:           "us-east-1",
		Credentials:      credentials.NewStaticCredentialsProvider("key", "secret", ""),
		RetryMaxAttempts: 1,
	}
	return s3storage.New(awsConfig, s3storage.Config{Bucket: bucketName, Endpoint: s3Server.URL})
}

func (f *fixture) verifyReceipt(receipt string) {
	response := f.user.Post("/entitlement/verify", map[string]string{"platform": "ios", "receipt": receipt})
	require.Equal(f.t, http.StatusOK, response.Status)
}

func (f *fixture) push(table string, id uuid.UUID, record map[string]any) {
	f.server.Clock.Advance(time.Second)
	record["id"] = id
	record["updatedAt"] = apitypes.Timestamp{Time: f.server.Clock.Now()}
	request := map[string]any{"operations": []any{map[string]any{"id": "1", "table": table, "record": record}}}
	results := testserver.Decode[apitypes.PushResponse](f.user.Post("/sync/push", request)).Results
	require.EqualValues(f.t, "applied", results[0].Status)
}

func (f *fixture) deleteRecord(table string, id uuid.UUID) {
	f.push(table, id, map[string]any{"deletedAt": apitypes.Timestamp{Time: f.server.Clock.Now()}})
}

func (f *fixture) pushAttachment(id uuid.UUID) {
	f.push("attachments", id, map[string]any{
		"createdAt": "2026-09-08T08:00:00.000Z", "vehicleId": f.vehicleID, "ownerTable": "expenseEntries", "ownerId": f.expenseID,
	})
}

func (f *fixture) addAttachment() uuid.UUID {
	id := uuid.New()
	f.pushAttachment(id)
	return id
}

func (f *fixture) addPhoto() uuid.UUID {
	id := f.addAttachment()
	require.Equal(f.t, http.StatusNoContent, uploadPhoto(f.user, id, f.content).Status)
	return id
}

func (f *fixture) runDeletionJob() error {
	f.server.Clock.Advance(photo.DeletionDelay + time.Minute)
	return f.server.App.Photos.DeleteQueuedObjects(f.t.Context())
}

func (f *fixture) countObjects() int {
	objects, err := f.bucket.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(f.t, err)
	return len(objects.Contents)
}

func getContentPath(id uuid.UUID) string {
	return "/attachments/" + id.String() + "/content"
}

func uploadPhoto(user testserver.User, id uuid.UUID, content []byte) testserver.Response {
	return user.Send(http.MethodPut, getContentPath(id), http.Header{"Content-Type": {photo.ContentType}}, content)
}
