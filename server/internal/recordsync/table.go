package recordsync

import (
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5"

	"sijil/server/internal/apitypes"
)

// Indexes of the fields that every table starts with.
const (
	idIndex = iota
	updatedAtIndex
	deletedAtIndex
	syncFieldCount
)

var upperCaseLetter = regexp.MustCompile(`[A-Z]`)

type field struct {
	fieldType

	// name is the JSON property. The column has the same name in snake case.
	name       string
	isRequired bool
	// jsonKey is name in quotes, followed by a colon.
	jsonKey string
}

func required(name string, valueType fieldType) field {
	return field{fieldType: valueType, name: name, isRequired: true}
}

func optional(name string, valueType fieldType) field {
	return field{fieldType: valueType, name: name}
}

type table struct {
	name         apitypes.TableName
	fields       []field
	indexByField map[string]int

	sqlName string
	// columnsSQL lists the columns of fields.
	columnsSQL string
	// pullFormats are the result formats of columnsSQL and the version, which is read as text.
	pullFormats pgx.QueryResultFormats
}

func newTable(name apitypes.TableName, contentFields ...field) *table {
	syncFields := []field{required("id", idType), required("updatedAt", timestampType), optional("deletedAt", timestampType)}
	t := &table{
		name:         name,
		fields:       append(syncFields, contentFields...),
		indexByField: map[string]int{},
		sqlName:      toSnakeCase(string(name)),
	}
	columns := make([]string, len(t.fields))
	t.pullFormats = make(pgx.QueryResultFormats, len(t.fields)+1)
	for index, field := range t.fields {
		t.indexByField[field.name] = index
		t.fields[index].jsonKey = `"` + field.name + `":`
		columns[index] = toSnakeCase(field.name)
		if field.isPulledAsBinary {
			t.pullFormats[index] = pgx.BinaryFormatCode
		}
	}
	t.columnsSQL = strings.Join(columns, ", ")
	return t
}

// isChild reports whether the table's records belong to a vehicle.
func (t *table) isChild() bool {
	return t != settingsTable && t != vehiclesTable
}

func toSnakeCase(name string) string {
	return strings.ToLower(upperCaseLetter.ReplaceAllString(name, "_$0"))
}
