package recordsync

import (
	"math"

	"sijil/server/internal/apitypes"
)

var (
	settingsTable = newTable(apitypes.TableNameSettings,
		optional("displayName", shortTextType),
		required("locale", newEnumType[apitypes.Locale]()),
		required("theme", newEnumType[apitypes.Theme]()),
		required("currency", newPatternType(`^[A-Z]{3}$`)),
		required("biometricLock", booleanType),
		optional("defaultUnit", newEnumType[apitypes.DistanceUnit]()),
	)
	vehiclesTable = newTable(apitypes.TableNameVehicles,
		required("createdAt", timestampType),
		required("nickname", newNonBlankTextType(40)),
		required("make", shortTextType),
		required("model", shortTextType),
		required("year", newIntegerType(1900, math.MaxInt16)),
		optional("plate", newTextType(20)),
		optional("vin", newPatternType(`^[A-HJ-NPR-Z0-9]{17}$`)),
		required("fuelType", newEnumType[apitypes.FuelType]()),
		required("unit", newEnumType[apitypes.DistanceUnit]()),
		optional("volumeUnit", newEnumType[apitypes.VolumeUnit]()),
		optional("consumptionUnit", newEnumType[apitypes.ConsumptionUnit]()),
		required("startOdometer", odometerType),
		optional("archivedAt", timestampType),
	)
	odometerReadingsTable = newTable(apitypes.TableNameOdometerReadings,
		required("vehicleId", idType),
		required("date", dateType),
		required("value", odometerType),
		required("source", newEnumType[apitypes.OdometerSource]()),
	)
	serviceEntriesTable = newTable(apitypes.TableNameServiceEntries,
		required("vehicleId", idType),
		required("date", dateType),
		required("odometer", odometerType),
		required("type", newEnumType[apitypes.ServiceType]()),
		optional("provider", shortTextType),
		required("cost", amountType),
		optional("notes", longTextType),
		optional("reminderId", idType),
	)
	fuelEntriesTable = newTable(apitypes.TableNameFuelEntries,
		required("vehicleId", idType),
		required("date", dateType),
		required("odometer", odometerType),
		required("litres", quantityType),
		required("pricePerLitre", quantityType),
		required("total", amountType),
		required("fullTank", booleanType),
		optional("hasMissedFill", booleanType),
		optional("station", shortTextType),
		optional("lat", newCoordinateType(90)),
		optional("lng", newCoordinateType(180)),
		optional("notes", longTextType),
	)
	expenseEntriesTable = newTable(apitypes.TableNameExpenseEntries,
		required("vehicleId", idType),
		required("date", dateType),
		optional("odometer", odometerType),
		required("category", newEnumType[apitypes.ExpenseCategory]()),
		required("amount", amountType),
		optional("notes", longTextType),
	)
	modificationsTable = newTable(apitypes.TableNameModifications,
		required("vehicleId", idType),
		required("installedDate", dateType),
		optional("odometer", odometerType),
		required("part", titleType),
		optional("description", longTextType),
		required("cost", amountType),
	)
	remindersTable = newTable(apitypes.TableNameReminders,
		required("vehicleId", idType),
		required("title", titleType),
		optional("category", newEnumType[apitypes.ReminderCategory]()),
		optional("dueDate", dateType),
		optional("dueOdometer", odometerType),
		optional("repeatMonths", newIntegerType(1, 240)),
		optional("repeatDistance", newIntegerType(1, 1_000_000)),
		optional("repeatFrom", newEnumType[apitypes.RepeatOrigin]()),
		optional("anchorDayOfMonth", newIntegerType(1, 31)),
		required("notify", booleanType),
		required("status", newEnumType[apitypes.ReminderStatus]()),
		optional("startDate", dateType),
		optional("startOdometer", odometerType),
		optional("lastServiceId", idType),
		optional("lastCompletedDate", dateType),
		optional("lastCompletedOdometer", odometerType),
		optional("previousDueDate", dateType),
		optional("previousDueOdometer", odometerType),
	)
	attachmentsTable = newTable(apitypes.TableNameAttachments,
		required("createdAt", timestampType),
		required("vehicleId", idType),
		required("ownerTable", newEnumType[apitypes.AttachmentOwnerTable]()),
		required("ownerId", idType),
	)

	allTables = []*table{
		settingsTable, vehiclesTable, odometerReadingsTable, serviceEntriesTable, fuelEntriesTable,
		expenseEntriesTable, modificationsTable, remindersTable, attachmentsTable,
	}
)

// findTable returns nil for an unknown name.
func findTable(name []byte) *table {
	for _, t := range allTables {
		if string(t.name) == string(name) {
			return t
		}
	}
	return nil
}
