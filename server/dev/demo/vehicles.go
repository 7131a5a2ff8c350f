package demo

import (
	"time"

	"sijil/server/internal/apitypes"
)

// newPetrolHistory has one overdue, one due-soon and one upcoming reminder, for a health score of 65.
func newPetrolHistory(now time.Time) []Operation {
	h := newHistory(now, apitypes.Vehicle{
		Nickname: "Daily Corolla", Make: "Toyota", Model: "Corolla", Year: 2019,
		Plate: new("RKD 4821"), Vin: new("JTDBR32E9K0048215"),
		FuelType: apitypes.FuelTypePetrol, Unit: apitypes.DistanceUnitKm,
	}, historyDays+1, 48_250, 50)

	h.addFills(7.0, []station{{"Ring Road", 235}, {"Ring Road", 233}, {"Airport", 235}, {"Exit 9", 233}})
	h.addReading(90)
	h.addReading(300)

	h.addService(606, apitypes.ServiceTypeOil, "245.00", "City Auto Care", "0W-20 synthetic and oil filter")
	h.addService(526, apitypes.ServiceTypeTyres, "80.00", "Tyre Point", "Rotation and balancing")
	h.addService(470, apitypes.ServiceTypeInspection, "115.00", "Inspection Centre", "Periodic inspection, passed")
	h.addService(406, apitypes.ServiceTypeOil, "260.00", "City Auto Care", "Oil, oil filter and air filter")
	h.addService(326, apitypes.ServiceTypeTyres, "1480.00", "Tyre Point", "Four new tyres, 205/55 R16")
	h.addService(262, apitypes.ServiceTypeOther, "390.00", "City Auto Care", "New battery, two-year warranty")
	h.addService(206, apitypes.ServiceTypeOil, "280.00", "City Auto Care", "0W-20 synthetic and oil filter")
	h.addService(126, apitypes.ServiceTypeTyres, "80.00", "Tyre Point", "Rotation and balancing")
	h.addService(105, apitypes.ServiceTypeInspection, "115.00", "Inspection Centre", "Periodic inspection, passed")
	h.addService(47, apitypes.ServiceTypeBrakes, "520.00", "City Auto Care", "Front pads and brake fluid")

	h.addExpenses(353, 365, apitypes.ExpenseCategoryInsurance, "1350.00", new("Comprehensive, 12 months"))
	h.addExpenses(170, 365, apitypes.ExpenseCategoryTax, "100.00", new("Registration renewal"))
	h.addExpenses(4, 24, apitypes.ExpenseCategoryWash, "40.00", nil)
	h.addExpenses(19, 67, apitypes.ExpenseCategoryParking, "65.00", new("Airport, two days"))
	h.addExpenses(58, 140, apitypes.ExpenseCategoryToll, "35.00", new("Causeway"))

	h.addModification(690, "Window tint", "650.00", "Ceramic film, all side windows")
	h.addModification(231, "Dash camera", "420.00", "Front and rear, wired to the fuse box")

	h.addDistanceReminder("Oil change", apitypes.ReminderCategoryOil, 48_000, 10_000)
	h.addYearlyReminder("Insurance", apitypes.ReminderCategoryInsurance, 12)
	h.addDistanceReminder("Tyre rotation", apitypes.ReminderCategoryTyres, 52_000, 10_000)
	return h.operations
}

// newElectricHistory has only upcoming reminders, for a health score of 100.
func newElectricHistory(now time.Time) []Operation {
	h := newHistory(now, apitypes.Vehicle{
		Nickname: "Ioniq", Make: "Hyundai", Model: "Ioniq 5", Year: 2024, Plate: new("BTN 907"),
		FuelType: apitypes.FuelTypeElectric, Unit: apitypes.DistanceUnitKm,
	}, historyDays, 21_904, 28)

	h.addFills(17.5, []station{{"Home", 18}, {"Home", 18}, {"Home", 18}, {"Mall fast charger", 99}})

	h.addService(604, apitypes.ServiceTypeTyres, "90.00", "Tyre Point", "Rotation")
	h.addService(380, apitypes.ServiceTypeInspection, "310.00", "Dealer workshop", "Yearly check and cabin filter")
	h.addService(247, apitypes.ServiceTypeTyres, "90.00", "Tyre Point", "Rotation")
	h.addService(21, apitypes.ServiceTypeInspection, "345.00", "Dealer workshop", "Yearly check and software update")

	h.addExpenses(150, 365, apitypes.ExpenseCategoryInsurance, "2900.00", new("Comprehensive, 12 months"))
	h.addExpenses(8, 41, apitypes.ExpenseCategoryWash, "45.00", nil)
	h.addExpenses(33, 95, apitypes.ExpenseCategoryParking, "20.00", new("City centre"))

	h.addModification(712, "All-weather mats", "280.00", "Cabin and boot")

	h.addDistanceReminder("Tyre rotation", apitypes.ReminderCategoryTyres, 25_000, 10_000)
	h.addYearlyReminder("Insurance", apitypes.ReminderCategoryInsurance, 215)
	return h.operations
}
