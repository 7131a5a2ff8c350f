// Package demo generates the records of the demo login: two vehicles with two years of history that
// ends on the given day.
package demo

import (
	"fmt"
	"math/rand/v2"
	"strconv"
	"time"

	"github.com/google/uuid"

	"sijil/server/internal/apitypes"
)

const historyDays = 730

// Operation is one item of a PushRequest.
type Operation struct {
	ID     string             `json:"id"`
	Table  apitypes.TableName `json:"table"`
	Record any                `json:"record"`
}

// NewOperations returns the operations that create the records. They fit in one push.
func NewOperations(now time.Time) []Operation {
	return append(newPetrolHistory(now), newElectricHistory(now)...)
}

// history builds the records of a vehicle that drives the same distance every day.
type history struct {
	now           time.Time
	vehicleID     uuid.UUID
	lastOdometer  int
	dailyDistance int
	random        *rand.Rand
	operations    []Operation
}

// newHistory starts with vehicle, whose odometer read lastOdometer yesterday.
func newHistory(now time.Time, vehicle apitypes.Vehicle, createdDaysAgo, lastOdometer, dailyDistance int) *history {
	h := &history{
		now:           now,
		vehicleID:     uuid.New(),
		lastOdometer:  lastOdometer,
		dailyDistance: dailyDistance,
		random:        rand.New(rand.NewPCG(1, 2)), //nolint:gosec // A fixed seed keeps screenshots comparable.
	}
	vehicle.ID, vehicle.UpdatedAt = h.vehicleID, h.getTimestamp(0)
	vehicle.CreatedAt, vehicle.StartOdometer = h.getTimestamp(createdDaysAgo), h.getOdometer(createdDaysAgo)
	h.addOperation(apitypes.TableNameVehicles, vehicle)
	return h
}

func (h *history) addOperation(table apitypes.TableName, record any) {
	h.operations = append(h.operations, Operation{ID: uuid.NewString(), Table: table, Record: record})
}

func (h *history) getTimestamp(daysAgo int) apitypes.Timestamp {
	return apitypes.Timestamp{Time: h.now.AddDate(0, 0, -daysAgo)}
}

func (h *history) getDate(daysAgo int) apitypes.CalendarDate {
	return apitypes.CalendarDate{Time: h.now.AddDate(0, 0, -daysAgo)}
}

func (h *history) getOdometer(daysAgo int) int {
	return h.lastOdometer - (daysAgo-1)*h.dailyDistance
}

// station has its price in cents for a litre or kWh.
type station struct {
	name       string
	priceCents int
}

// addFills adds a fill about every 11 days, from yesterday back. usage is per 100 km.
func (h *history) addFills(usage float64, stations []station) {
	const partialFillPeriod = 9
	type stop struct{ daysAgo, odometer int }
	stops := []stop{{1, h.lastOdometer}}
	for daysAgo := 12; daysAgo < historyDays; daysAgo += 9 + h.random.IntN(4) {
		stops = append(stops, stop{daysAgo, h.getOdometer(daysAgo) - h.random.IntN(h.dailyDistance)})
	}

	missingTenths := 0
	for index := len(stops) - 2; index >= 0; index-- {
		distance := stops[index].odometer - stops[index+1].odometer
		tenths := missingTenths + int(float64(distance)*usage*(0.95+0.1*h.random.Float64())/10)
		isFull := index%partialFillPeriod != 2
		if missingTenths = 0; !isFull {
			missingTenths = tenths / 5
			tenths -= missingTenths
		}
		chosenStation := stations[h.random.IntN(len(stations))]
		h.addOperation(apitypes.TableNameFuelEntries, apitypes.FuelEntry{
			ID: uuid.New(), UpdatedAt: h.getTimestamp(0), VehicleID: h.vehicleID,
			Date:          h.getDate(stops[index].daysAgo),
			Odometer:      stops[index].odometer,
			Litres:        strconv.FormatFloat(float64(tenths)/10, 'f', -1, 64),
			PricePerLitre: formatCents(chosenStation.priceCents),
			Total:         formatCents((tenths*chosenStation.priceCents + 5) / 10),
			FullTank:      isFull,
			Station:       &chosenStation.name,
		})
	}
}

func (h *history) addService(daysAgo int, serviceType apitypes.ServiceType, cost, provider, notes string) {
	h.addOperation(apitypes.TableNameServiceEntries, apitypes.ServiceEntry{
		ID: uuid.New(), UpdatedAt: h.getTimestamp(0), VehicleID: h.vehicleID,
		Date: h.getDate(daysAgo), Odometer: h.getOdometer(daysAgo), Type: serviceType, Cost: cost, Provider: &provider, Notes: &notes,
	})
}

// addExpenses adds the same expense every periodDays, from lastDaysAgo back.
func (h *history) addExpenses(lastDaysAgo, periodDays int, category apitypes.ExpenseCategory, amount string, notes *string) {
	for daysAgo := lastDaysAgo; daysAgo < historyDays; daysAgo += periodDays {
		h.addOperation(apitypes.TableNameExpenseEntries, apitypes.ExpenseEntry{
			ID: uuid.New(), UpdatedAt: h.getTimestamp(0), VehicleID: h.vehicleID,
			Date: h.getDate(daysAgo), Category: category, Amount: amount, Notes: notes,
		})
	}
}

func (h *history) addModification(daysAgo int, part, cost, description string) {
	h.addOperation(apitypes.TableNameModifications, apitypes.Modification{
		ID: uuid.New(), UpdatedAt: h.getTimestamp(0), VehicleID: h.vehicleID,
		InstalledDate: h.getDate(daysAgo), Odometer: new(h.getOdometer(daysAgo)), Part: part, Cost: cost, Description: &description,
	})
}

func (h *history) addReading(daysAgo int) {
	h.addOperation(apitypes.TableNameOdometerReadings, apitypes.OdometerReading{
		ID: uuid.New(), UpdatedAt: h.getTimestamp(0), VehicleID: h.vehicleID,
		Date: h.getDate(daysAgo), Value: h.getOdometer(daysAgo), Source: apitypes.OdometerSourceManual,
	})
}

func (h *history) addDistanceReminder(title string, category apitypes.ReminderCategory, dueOdometer, repeatDistance int) {
	h.addOperation(apitypes.TableNameReminders, apitypes.Reminder{
		ID: uuid.New(), UpdatedAt: h.getTimestamp(0), VehicleID: h.vehicleID,
		Title: title, Category: &category, Notify: true, Status: apitypes.ReminderStatusUpcoming,
		DueOdometer: &dueOdometer, RepeatDistance: &repeatDistance, StartOdometer: new(dueOdometer - repeatDistance),
	})
}

func (h *history) addYearlyReminder(title string, category apitypes.ReminderCategory, dueInDays int) {
	dueDate := h.getDate(-dueInDays)
	h.addOperation(apitypes.TableNameReminders, apitypes.Reminder{
		ID: uuid.New(), UpdatedAt: h.getTimestamp(0), VehicleID: h.vehicleID,
		Title: title, Category: &category, Notify: true, Status: apitypes.ReminderStatusUpcoming,
		DueDate: &dueDate, RepeatMonths: new(12), RepeatFrom: new(apitypes.RepeatOriginDueDate),
		AnchorDayOfMonth: new(dueDate.Day()), StartDate: &apitypes.CalendarDate{Time: dueDate.AddDate(-1, 0, 0)},
	})
}

func formatCents(cents int) string {
	return fmt.Sprintf("%d.%02d", cents/100, cents%100)
}
