package recordsync_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/testserver"
)

var schemaNameByTable = map[apitypes.TableName]string{
	"settings": "Settings", "vehicles": "Vehicle", "odometerReadings": "OdometerReading", "serviceEntries": "ServiceEntry",
	"fuelEntries": "FuelEntry", "expenseEntries": "ExpenseEntry", "modifications": "Modification", "reminders": "Reminder",
	"attachments": "Attachment",
}

// patternSamples are tried on every field that has a pattern, and the pattern decides each.
var patternSamples = []any{
	"", "0", "1000000", "99.5", "99.55", "99.555", "99.555555", "99.5555555", "0099", "00000001", "1.", ".5", "-1", "1e3", "1,5",
	"٤٠", "SAR", "sar", "SARS", "JTDBR32E9K0048215", "JTDBR32E9K004821", "JTDBR32E9K00482155", "JTDBR32E9K004821O", "SAR\n",
}

// listBoundaryValues returns values on both sides of each limit that schema declares.
func listBoundaryValues(schema *openapi3.Schema) []any {
	values := []any{[]any{}, map[string]any{}}
	switch {
	case schema.Enum != nil:
		return append(append(values, "unknown", "", 1.0), schema.Enum...)
	case schema.Pattern != "":
		return append(append(values, 1.0), patternSamples...)
	case schema.MaxLength != nil:
		length := int(*schema.MaxLength)
		return append(values, "", strings.Repeat("🚗", length), strings.Repeat("a", length+1), 1.0)
	case schema.Max != nil:
		return append(values, *schema.Min-1, *schema.Min, *schema.Min+0.5, *schema.Max, *schema.Max+1, "1")
	case schema.Min != nil:
		return append(values, *schema.Min-1, *schema.Min, "1900")
	case schema.Type.Is(openapi3.TypeBoolean):
		return append(values, true, false, "true", 1.0)
	case schema.Format == "date":
		return append(values, "1900-01-01", "2199-12-31", "2026-13-01", "2026-1-1", "2026-01-01T00:00:00.000Z", 1.0)
	case schema.Format == "date-time":
		return append(values, "2026-01-01", "yesterday", 1.0)
	default:
		return append(values, 1.0)
	}
}

// Each write goes through PostgreSQL, so this also compares the column constraints with the contract.
func TestFieldValidationAgreesWithTheContract(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.StartPro()
	schemas := testserver.Contract(t).Components.Schemas
	require.Len(t, schemaNameByTable, len(schemas["TableName"].Value.Enum))

	for table, schemaName := range schemaNameByTable {
		schema := schemas[schemaName].Value
		var operations []testserver.Operation
		nextOperation := newOperationSource(user, vehicle, table)
		for field, property := range schema.Properties {
			operations = append(operations, nextOperation().Without(field))
			for _, value := range listBoundaryValues(property.Value) {
				operations = append(operations, nextOperation().With(field, value))
			}
		}

		for index, outcome := range user.Push(operations...) {
			expected := "applied"
			if schema.VisitJSON(map[string]any(operations[index].Record)) != nil {
				expected = "VALIDATION_FAILED"
			}
			assert.Equal(t, expected, outcome, "%s %v", table, operations[index].Record)
		}
	}
}

// newOperationSource returns a function whose every result is a valid write to table.
func newOperationSource(user testserver.User, vehicle testserver.Operation, table apitypes.TableName) func() testserver.Operation {
	settingsEdit := newSettingsEdit(user)
	return func() testserver.Operation {
		switch table {
		case settings:
			settingsEdit = settingsEdit.Later()
			return settingsEdit
		case vehicles:
			return testserver.NewVehicle()
		default:
			return testserver.NewChild(table, vehicle)
		}
	}
}

func TestEveryFieldOfTheContractReturnsUnchanged(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	user.StartPro()
	schemas := testserver.Contract(t).Components.Schemas

	for table, schemaName := range schemaNameByTable {
		operation := newOperationSource(user, vehicle, table)()
		for field, property := range schemas[schemaName].Value.Properties {
			if _, isSet := operation.Record[field]; !isSet {
				operation = operation.With(field, chooseValidValue(property.Value))
			}
		}

		user.Save(operation)

		assert.Contains(t, user.Pull(table), operation.Record)
	}
}

func chooseValidValue(schema *openapi3.Schema) any {
	valueByFormat := map[string]any{"uuid": uuid.NewString(), "date-time": "2026-09-08T10:15:00.120Z"}
	if value, ok := valueByFormat[schema.Format]; ok {
		return value
	}
	values := listBoundaryValues(schema)
	return values[slices.IndexFunc(values, func(value any) bool { return schema.VisitJSON(value) == nil })]
}

// These limits are in the contract's descriptions, which a schema validator cannot check.
func TestDescribedLimitsAreEnforced(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle)

	for name, operation := range map[string]testserver.Operation{
		"blank nickname":             vehicle.Edit("nickname", " \t\u00a0"),
		"year after next":            vehicle.Edit("year", time.Now().Add(14*time.Hour).UTC().Year()+2),
		"amount over 1,000,000":      entry.With("total", "1000000.01"),
		"quantity over 1,000,000":    entry.With("litres", "1000000.000001"),
		"date before 1900":           entry.With("date", "1899-12-31"),
		"date after 2199":            entry.With("date", "2200-01-01"),
		"29 February of common year": entry.With("date", "2026-02-29"),
		"id without hyphens":         entry.With("id", "43df69651fe4437eb1b79a7340fbbce0"),
		"timestamp in year 0":        entry.With("updatedAt", "0000-12-31T23:59:59.000Z"),
		"malformed deletedAt":        entry.With("deletedAt", "soon"),
		"reminder that is never due": testserver.NewChild(reminders, vehicle).Without("dueDate").Without("dueOdometer"),
	} {
		assert.Equal(t, []string{"VALIDATION_FAILED"}, user.Push(operation), name)
	}
}

func TestNextYearsModelIsAccepted(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"applied"}, newUser(t).Push(testserver.NewVehicle().With("year", time.Now().UTC().Year()+1)))
}

func TestTextReturnsUnchanged(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)

	for _, notes := range []string{"", `\N`, "a\tb\r\nc\\", "\n\\.\n", `'); DROP TABLE users; --`, "\"<b>\x01\x7f", "تغيير الزيت 🚗"} {
		entry := testserver.NewFuelEntry(vehicle).With("notes", notes)
		user.Save(entry)
		assert.Contains(t, user.Pull(fuelEntries), entry.Record)
	}
}

func TestDecimalsReturnInTheirWireFormat(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)

	user.Save(testserver.NewFuelEntry(vehicle).With("total", "95.1").With("litres", "40.000").With("pricePerLitre", "0.105000"))

	pulled := user.Pull(fuelEntries)[0]
	assert.Equal(t, []any{"95.10", "40", "0.105"}, []any{pulled["total"], pulled["litres"], pulled["pricePerLitre"]})
}

func TestExtremeValuesReturnUnchanged(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)

	for field, values := range map[string][]any{
		"total":     {"0.00", "0.01", "9999.99", "10000.00", "10001.10", "999999.99", "1000000.00"},
		"litres":    {"0", "0.000001", "0.0001", "0.00001", "1.000101", "999999.999999", "1000000"},
		"date":      {"1900-01-01", "1999-12-31", "2000-01-01", "2024-02-29", "2199-12-31"},
		"updatedAt": {"0001-01-01T00:00:00.000Z", "1969-12-31T23:59:59.999Z", "1999-12-31T23:59:59.999Z"},
		"lat":       {-90.0, 0.0, 24.713552, 5e-324},
		"odometer":  {0.0, 9999999.0},
		"fullTank":  {false, true},
	} {
		for _, value := range values {
			entry := testserver.NewFuelEntry(vehicle).With(field, value)
			user.Save(entry)
			assert.Contains(t, user.Pull(fuelEntries), entry.Record)
		}
	}
}

func TestTimestampsCompareInOrderAcrossTheYear2000(t *testing.T) {
	t.Parallel()
	user, vehicle := newUserWithVehicle(t)
	entry := testserver.NewFuelEntry(vehicle)
	user.Save(entry)

	assert.Equal(t, []string{"superseded"}, user.Push(entry.With("updatedAt", "1999-01-01T00:00:00.000Z")))
}

func TestRecordMayPrecedeItsTableInAnOperation(t *testing.T) {
	t.Parallel()
	user, vehicle := newUser(t), testserver.NewVehicle()

	// encoding/json sorts the keys of a map.
	user.Post("/sync/push", map[string]any{"operations": []any{map[string]any{"id": "1", "record": vehicle.Record, "table": vehicles}}})

	assert.Equal(t, listRecords(vehicle), user.Pull(vehicles))
}

func TestNullAndUnknownFieldsAreDropped(t *testing.T) {
	t.Parallel()
	user, vehicle := newUser(t), testserver.NewVehicle()

	user.Save(vehicle.With("plate", nil).With("deletedAt", nil).With("userId", uuid.NewString()))

	assert.Equal(t, listRecords(vehicle), user.Pull(vehicles))
}
