// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export const FIELD_LIMITS = {
  "ErrorCode": {
    "enum": [
      "VALIDATION_FAILED",
      "UNAUTHORIZED",
      "ACCOUNT_DELETED",
      "NOT_FOUND",
      "PAYLOAD_TOO_LARGE",
      "UNSUPPORTED_MEDIA_TYPE",
      "RATE_LIMITED",
      "SERVICE_UNAVAILABLE",
      "INTERNAL",
      "INVALID_CREDENTIALS",
      "EMAIL_TAKEN",
      "GOOGLE_TOKEN_INVALID",
      "PASSWORD_REQUIRED",
      "RESET_TOKEN_INVALID",
      "CLOCK_SKEW",
      "CURSOR_EXPIRED",
      "RECEIPT_INVALID",
      "RECEIPT_OWNED_BY_OTHER_ACCOUNT",
      "PURCHASE_PENDING",
      "STORE_UNAVAILABLE",
      "QUOTA_EXCEEDED"
    ]
  },
  "Cursor": {
    "maxLength": 100
  },
  "Amount": {
    "pattern": "^\\d{1,7}(\\.\\d{1,2})?$"
  },
  "Quantity": {
    "pattern": "^\\d{1,7}(\\.\\d{1,6})?$"
  },
  "Odometer": {
    "minimum": 0,
    "maximum": 9999999
  },
  "ModelYear": {
    "minimum": 1900
  },
  "RepeatMonths": {
    "minimum": 1,
    "maximum": 240
  },
  "RepeatDistance": {
    "minimum": 1,
    "maximum": 1000000
  },
  "Nickname": {
    "minLength": 1,
    "maxLength": 40
  },
  "Title": {
    "minLength": 1,
    "maxLength": 100
  },
  "ShortText": {
    "maxLength": 100
  },
  "LongText": {
    "maxLength": 2000
  },
  "Plate": {
    "maxLength": 20
  },
  "Vin": {
    "pattern": "^[A-HJ-NPR-Z0-9]{17}$"
  },
  "Email": {
    "maxLength": 254
  },
  "Password": {
    "minLength": 8,
    "maxLength": 72
  },
  "Currency": {
    "pattern": "^[A-Z]{3}$"
  },
  "Locale": {
    "enum": [
      "en",
      "ar"
    ]
  },
  "Theme": {
    "enum": [
      "system",
      "light",
      "dark"
    ]
  },
  "DistanceUnit": {
    "enum": [
      "km",
      "mi"
    ]
  },
  "VolumeUnit": {
    "enum": [
      "litre",
      "usGallon",
      "ukGallon"
    ]
  },
  "ConsumptionUnit": {
    "enum": [
      "litresPer100Km",
      "kmPerLitre",
      "usMpg",
      "ukMpg"
    ]
  },
  "FuelType": {
    "enum": [
      "petrol",
      "diesel",
      "hybrid",
      "electric",
      "lpg"
    ]
  },
  "ServiceType": {
    "enum": [
      "oil",
      "tyres",
      "brakes",
      "inspection",
      "other"
    ]
  },
  "ExpenseCategory": {
    "enum": [
      "insurance",
      "tax",
      "parking",
      "toll",
      "wash",
      "other"
    ]
  },
  "ReminderCategory": {
    "enum": [
      "oil",
      "tyres",
      "brakes",
      "battery",
      "airConditioning",
      "insurance",
      "registration",
      "inspection",
      "other"
    ]
  },
  "ReminderStatus": {
    "enum": [
      "upcoming",
      "dueSoon",
      "overdue",
      "done"
    ]
  },
  "RepeatOrigin": {
    "enum": [
      "completion",
      "dueDate"
    ]
  },
  "OdometerSource": {
    "enum": [
      "manual",
      "entry"
    ]
  },
  "AttachmentOwnerTable": {
    "enum": [
      "vehicles",
      "serviceEntries",
      "fuelEntries",
      "expenseEntries",
      "modifications"
    ]
  },
  "TableName": {
    "enum": [
      "settings",
      "vehicles",
      "odometerReadings",
      "serviceEntries",
      "fuelEntries",
      "expenseEntries",
      "modifications",
      "reminders",
      "attachments"
    ]
  },
  "StorePlatform": {
    "enum": [
      "ios",
      "android"
    ]
  },
  "RejectionCode": {
    "enum": [
      "LIMIT_REACHED",
      "VEHICLE_READ_ONLY",
      "VEHICLE_DELETED",
      "VEHICLE_NOT_FOUND",
      "PRO_REQUIRED",
      "QUOTA_EXCEEDED",
      "VALIDATION_FAILED"
    ]
  }
} as const;
