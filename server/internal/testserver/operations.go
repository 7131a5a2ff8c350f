package testserver

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"sijil/server/internal/apitypes"
)

const initialTimestamp = "2026-01-01T00:00:00.000Z"

// Record is a record as its JSON decodes. Numbers are float64.
type Record map[string]any

// Operation is one item of a push. Its methods return changed copies.
type Operation struct {
	ID     string             `json:"id"`
	Table  apitypes.TableName `json:"table"`
	Record Record             `json:"record"`
}

// NewVehicle returns the creation of a vehicle with the required fields.
func NewVehicle() Operation {
	return newOperation(apitypes.TableNameVehicles, Record{
		"createdAt": initialTimestamp, "nickname": "Daily Corolla", "make": "Toyota", "model": "Corolla",
		"year": 2019.0, "fuelType": "petrol", "unit": "km", "startOdometer": 10000.0,
	})
}

// NewChild returns the creation of a record of vehicle with the required fields of table.
func NewChild(table apitypes.TableName, vehicle Operation) Operation {
	content := map[apitypes.TableName]Record{
		apitypes.TableNameOdometerReadings: {"date": "2026-01-01", "value": 10600.0, "source": "manual"},
		apitypes.TableNameServiceEntries:   {"date": "2026-01-01", "odometer": 10600.0, "type": "oil", "cost": "280.00"},
		apitypes.TableNameFuelEntries: {
			"date": "2026-01-01", "odometer": 10600.0, "litres": "40.5", "pricePerLitre": "2.35", "total": "95.18", "fullTank": true,
		},
		apitypes.TableNameExpenseEntries: {"date": "2026-01-01", "category": "wash", "amount": "40.00"},
		apitypes.TableNameModifications:  {"installedDate": "2026-01-01", "part": "Dash camera", "cost": "420.00"},
		apitypes.TableNameReminders: {
			"title": "Oil change", "dueDate": "2026-06-01", "dueOdometer": 20000.0, "notify": true, "status": "upcoming",
		},
		apitypes.TableNameAttachments: {"createdAt": initialTimestamp, "ownerTable": "vehicles", "ownerId": vehicle.RecordID()},
	}[table]
	return newOperation(table, content).With("vehicleId", vehicle.RecordID())
}

// NewFuelEntry returns the creation of a fuel entry of vehicle.
func NewFuelEntry(vehicle Operation) Operation {
	return NewChild(apitypes.TableNameFuelEntries, vehicle)
}

// NewAttachment returns the creation of an attachment of owner, which is vehicle or one of its entries.
func NewAttachment(vehicle, owner Operation) Operation {
	return NewChild(apitypes.TableNameAttachments, vehicle).With("ownerTable", string(owner.Table)).With("ownerId", owner.RecordID())
}

func newOperation(table apitypes.TableName, content Record) Operation {
	return Operation{Table: table, Record: content}.With("id", uuid.NewString()).With("updatedAt", initialTimestamp)
}

// RecordID returns the id of the operation's record.
func (o Operation) RecordID() string {
	return o.Record["id"].(string)
}

// With sets a field and keeps updatedAt.
func (o Operation) With(field string, value any) Operation {
	o.ID, o.Record = uuid.NewString(), maps.Clone(o.Record)
	o.Record[field] = value
	return o
}

// Without removes a field and keeps updatedAt.
func (o Operation) Without(field string) Operation {
	o = o.With(field, nil)
	delete(o.Record, field)
	return o
}

// At sets updatedAt.
func (o Operation) At(updatedAt time.Time) Operation {
	return o.With("updatedAt", string(apitypes.AppendTimestamp(nil, updatedAt)))
}

// Later moves updatedAt one second forward.
func (o Operation) Later() Operation {
	updatedAt, err := time.Parse(time.RFC3339, o.Record["updatedAt"].(string))
	if err != nil {
		panic(err)
	}
	return o.At(updatedAt.Add(time.Second))
}

// Edit sets a field, one second later.
func (o Operation) Edit(field string, value any) Operation {
	return o.Later().With(field, value)
}

// Delete returns the deletion of the record, one second later.
func (o Operation) Delete() Operation {
	o = o.Later()
	o.Record = Record{"id": o.RecordID(), "updatedAt": o.Record["updatedAt"], "deletedAt": o.Record["updatedAt"]}
	return o
}
