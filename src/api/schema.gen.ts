// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["checkLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head: operations["checkReachability"];
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["checkReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates an account and its settings record. Errors are EMAIL_TAKEN and RATE_LIMITED. */
        post: operations["register"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description An unknown email and a wrong password both get 401 INVALID_CREDENTIALS. */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description Signs in or creates the account of a Google identity. PASSWORD_REQUIRED means that the email
         *     belongs to an account that this identity is not linked to: repeat the request with
         *     `password`.
         */
        post: operations["loginWithGoogle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Issues a token that lasts 90 days for the same session. */
        post: operations["refreshToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["logout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["resendEmailConfirmation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns one page of changed records. A cursor of another epoch gets 410 CURSOR_EXPIRED. */
        get: operations["pullRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description Applies the operations in order in one transaction. An `updatedAt` more than 5 minutes ahead
         *     gets 409 CLOCK_SKEW with `serverTime`, and nothing applies.
         */
        post: operations["pushOperations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSyncStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description WebSocket. The client's first message is a LiveAuthentication. The server sends a LiveSignal
         *     once the subscription is active and after each change. It closes with code 4401 when the
         *     token is not valid, and with 1013 when the user has too many connections.
         */
        get: operations["openLiveConnection"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getEntitlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description Checks the receipt with its store. Errors are RECEIPT_INVALID, RECEIPT_OWNED_BY_OTHER_ACCOUNT,
         *     PURCHASE_PENDING and STORE_UNAVAILABLE.
         */
        post: operations["verifyReceipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement/app-store-notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description App Store Server Notifications V2. The signature authenticates the request. */
        post: operations["receiveAppStoreNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments/{id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["RecordId"];
            };
            cookie?: never;
        };
        get: operations["downloadPhoto"];
        /**
         * @description Stores the JPEG of an attachment record that is already pushed. Errors are NOT_FOUND,
         *     PAYLOAD_TOO_LARGE, UNSUPPORTED_MEDIA_TYPE, QUOTA_EXCEEDED and SERVICE_UNAVAILABLE.
         */
        put: operations["uploadPhoto"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        ErrorCode: "VALIDATION_FAILED" | "UNAUTHORIZED" | "ACCOUNT_DELETED" | "NOT_FOUND" | "PAYLOAD_TOO_LARGE" | "UNSUPPORTED_MEDIA_TYPE" | "RATE_LIMITED" | "SERVICE_UNAVAILABLE" | "INTERNAL" | "INVALID_CREDENTIALS" | "EMAIL_TAKEN" | "GOOGLE_TOKEN_INVALID" | "PASSWORD_REQUIRED" | "RESET_TOKEN_INVALID" | "CLOCK_SKEW" | "CURSOR_EXPIRED" | "RECEIPT_INVALID" | "RECEIPT_OWNED_BY_OTHER_ACCOUNT" | "PURCHASE_PENDING" | "STORE_UNAVAILABLE" | "QUOTA_EXCEEDED";
        ErrorBody: {
            code: components["schemas"]["ErrorCode"];
            /** @description Technical English for logs; the app translates the code. */
            message: string;
            serverTime?: components["schemas"]["Timestamp"];
        };
        /** Format: uuid */
        RecordId: string;
        /**
         * Format: date-time
         * @example 2026-09-08T10:15:00.000Z
         */
        Timestamp: string;
        /**
         * Format: date
         * @description From 1900-01-01 to 2199-12-31.
         */
        CalendarDate: string;
        /** @description Opaque. */
        Cursor: string;
        /** @description From 0 to 1,000,000. Responses have exactly 2 decimal places. */
        Amount: string;
        /** @description A volume or unit price from 0 to 1,000,000. Responses have no trailing zeros. */
        Quantity: string;
        Odometer: number;
        /** @description At most next year. */
        ModelYear: number;
        RepeatMonths: number;
        RepeatDistance: number;
        /** @description Not only white space. */
        Nickname: string;
        /** @description Not only white space. */
        Title: string;
        ShortText: string;
        LongText: string;
        Plate: string;
        Vin: string;
        /** @description Compared without regard to case. */
        Email: string;
        /** @description At most 72 bytes in UTF-8. */
        Password: string;
        /** @description ISO 4217 code. */
        Currency: string;
        /** @enum {string} */
        Locale: "en" | "ar";
        /** @enum {string} */
        Theme: "system" | "light" | "dark";
        /** @enum {string} */
        DistanceUnit: "km" | "mi";
        /** @enum {string} */
        VolumeUnit: "litre" | "usGallon" | "ukGallon";
        /** @enum {string} */
        ConsumptionUnit: "litresPer100Km" | "kmPerLitre" | "usMpg" | "ukMpg";
        /** @enum {string} */
        FuelType: "petrol" | "diesel" | "hybrid" | "electric" | "lpg";
        /** @enum {string} */
        ServiceType: "oil" | "tyres" | "brakes" | "inspection" | "other";
        /** @enum {string} */
        ExpenseCategory: "insurance" | "tax" | "parking" | "toll" | "wash" | "other";
        /** @enum {string} */
        ReminderCategory: "oil" | "tyres" | "brakes" | "battery" | "airConditioning" | "insurance" | "registration" | "inspection" | "other";
        /** @enum {string} */
        ReminderStatus: "upcoming" | "dueSoon" | "overdue" | "done";
        /** @enum {string} */
        RepeatOrigin: "completion" | "dueDate";
        /** @enum {string} */
        OdometerSource: "manual" | "entry";
        /** @enum {string} */
        AttachmentOwnerTable: "vehicles" | "serviceEntries" | "fuelEntries" | "expenseEntries" | "modifications";
        /** @enum {string} */
        TableName: "settings" | "vehicles" | "odometerReadings" | "serviceEntries" | "fuelEntries" | "expenseEntries" | "modifications" | "reminders" | "attachments";
        RegisterRequest: {
            email: components["schemas"]["Email"];
            password: components["schemas"]["Password"];
            locale?: components["schemas"]["Locale"];
            currency?: components["schemas"]["Currency"];
            defaultUnit?: components["schemas"]["DistanceUnit"];
        };
        LoginRequest: {
            email: components["schemas"]["Email"];
            password: string;
        };
        GoogleLoginRequest: {
            idToken: string;
            password?: string;
            locale?: components["schemas"]["Locale"];
            currency?: components["schemas"]["Currency"];
            defaultUnit?: components["schemas"]["DistanceUnit"];
        };
        PasswordResetRequest: {
            email: components["schemas"]["Email"];
        };
        PasswordResetConfirmation: {
            token: string;
            password: components["schemas"]["Password"];
        };
        TokenResponse: {
            token: string;
        };
        SessionResponse: {
            token: string;
            user: components["schemas"]["User"];
        };
        /** @description The account, with the current values of its settings record. */
        User: {
            id: components["schemas"]["RecordId"];
            email: components["schemas"]["Email"];
            isEmailConfirmed: boolean;
            displayName?: components["schemas"]["ShortText"];
            locale: components["schemas"]["Locale"];
            theme: components["schemas"]["Theme"];
            currency: components["schemas"]["Currency"];
            biometricLock: boolean;
            defaultUnit: components["schemas"]["DistanceUnit"];
            createdAt: components["schemas"]["Timestamp"];
        };
        /** @description An account without a subscription has tier `free` and status `expired`. */
        EntitlementState: {
            userId: components["schemas"]["RecordId"];
            /** @enum {string} */
            tier: "free" | "pro";
            productId?: string;
            platform?: components["schemas"]["StorePlatform"];
            expiresAt?: components["schemas"]["Timestamp"];
            /** @enum {string} */
            source: "store";
            /** @enum {string} */
            status: "active" | "expired" | "grace" | "revoked";
            verifiedAt: components["schemas"]["Timestamp"];
        };
        /** @enum {string} */
        StorePlatform: "ios" | "android";
        VerifyReceiptRequest: {
            platform: components["schemas"]["StorePlatform"];
            /** @description The signed transaction on iOS, the purchase token on Android. */
            receipt: string;
        };
        AppStoreNotification: {
            signedPayload: string;
        };
        PushRequest: {
            operations: components["schemas"]["Operation"][];
        };
        Operation: {
            /** @description Echoed in the result. */
            id: string;
            table: components["schemas"]["TableName"];
            record: components["schemas"]["SyncRecord"];
        };
        PushResponse: {
            results: components["schemas"]["OperationResult"][];
        };
        OperationResult: {
            id: string;
            /** @enum {string} */
            status: "applied" | "superseded" | "rejected";
            code?: components["schemas"]["RejectionCode"];
        };
        /** @enum {string} */
        RejectionCode: "LIMIT_REACHED" | "VEHICLE_READ_ONLY" | "VEHICLE_DELETED" | "VEHICLE_NOT_FOUND" | "PRO_REQUIRED" | "QUOTA_EXCEEDED" | "VALIDATION_FAILED";
        PullResponse: {
            records: components["schemas"]["SyncRecord"][];
            cursor: components["schemas"]["Cursor"];
            hasMore: boolean;
        };
        SyncStatus: {
            serverTime: components["schemas"]["Timestamp"];
            entitlement: components["schemas"]["EntitlementState"];
            /** @description By table name. Equal to the cursor of the last page of a pull of that table. */
            cursors: {
                [key: string]: components["schemas"]["Cursor"];
            };
        };
        LiveAuthentication: {
            token: string;
        };
        LiveSignal: {
            /** @enum {string} */
            type: "sync";
        };
        SyncRecord: components["schemas"]["Tombstone"] | components["schemas"]["Settings"] | components["schemas"]["Vehicle"] | components["schemas"]["OdometerReading"] | components["schemas"]["ServiceEntry"] | components["schemas"]["FuelEntry"] | components["schemas"]["ExpenseEntry"] | components["schemas"]["Modification"] | components["schemas"]["Reminder"] | components["schemas"]["Attachment"];
        /** @description A deleted record. Only a tombstone has `deletedAt`. */
        Tombstone: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            deletedAt: components["schemas"]["Timestamp"];
        };
        /** @description One record for each account, whose id is the user id. It cannot be deleted. */
        Settings: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            displayName?: components["schemas"]["ShortText"];
            locale: components["schemas"]["Locale"];
            theme: components["schemas"]["Theme"];
            currency: components["schemas"]["Currency"];
            biometricLock: boolean;
            defaultUnit?: components["schemas"]["DistanceUnit"];
        };
        /**
         * @description Distances of a vehicle and its records are in its `unit`. Without `volumeUnit` and
         *     `consumptionUnit`, `km` means litres and L/100 km, and `mi` means US gallons and US mpg.
         *     Its photo is its newest attachment.
         */
        Vehicle: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            createdAt: components["schemas"]["Timestamp"];
            nickname: components["schemas"]["Nickname"];
            make: components["schemas"]["ShortText"];
            model: components["schemas"]["ShortText"];
            year: components["schemas"]["ModelYear"];
            plate?: components["schemas"]["Plate"];
            vin?: components["schemas"]["Vin"];
            fuelType: components["schemas"]["FuelType"];
            unit: components["schemas"]["DistanceUnit"];
            volumeUnit?: components["schemas"]["VolumeUnit"];
            consumptionUnit?: components["schemas"]["ConsumptionUnit"];
            startOdometer: components["schemas"]["Odometer"];
            archivedAt?: components["schemas"]["Timestamp"];
        };
        OdometerReading: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            vehicleId: components["schemas"]["RecordId"];
            date: components["schemas"]["CalendarDate"];
            value: components["schemas"]["Odometer"];
            source: components["schemas"]["OdometerSource"];
        };
        ServiceEntry: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            vehicleId: components["schemas"]["RecordId"];
            date: components["schemas"]["CalendarDate"];
            odometer: components["schemas"]["Odometer"];
            type: components["schemas"]["ServiceType"];
            provider?: components["schemas"]["ShortText"];
            cost: components["schemas"]["Amount"];
            notes?: components["schemas"]["LongText"];
            reminderId?: components["schemas"]["RecordId"];
        };
        /** @description For an electric vehicle `litres` holds kWh. `hasMissedFill` defaults to false. */
        FuelEntry: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            vehicleId: components["schemas"]["RecordId"];
            date: components["schemas"]["CalendarDate"];
            odometer: components["schemas"]["Odometer"];
            litres: components["schemas"]["Quantity"];
            pricePerLitre: components["schemas"]["Quantity"];
            total: components["schemas"]["Amount"];
            fullTank: boolean;
            hasMissedFill?: boolean;
            station?: components["schemas"]["ShortText"];
            /** Format: double */
            lat?: number;
            /** Format: double */
            lng?: number;
            notes?: components["schemas"]["LongText"];
        };
        ExpenseEntry: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            vehicleId: components["schemas"]["RecordId"];
            date: components["schemas"]["CalendarDate"];
            odometer?: components["schemas"]["Odometer"];
            category: components["schemas"]["ExpenseCategory"];
            amount: components["schemas"]["Amount"];
            notes?: components["schemas"]["LongText"];
        };
        Modification: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            vehicleId: components["schemas"]["RecordId"];
            installedDate: components["schemas"]["CalendarDate"];
            odometer?: components["schemas"]["Odometer"];
            part: components["schemas"]["Title"];
            description?: components["schemas"]["LongText"];
            cost: components["schemas"]["Amount"];
        };
        /**
         * @description Needs `dueDate` or `dueOdometer`. Of `status`, only `done` is stored state; devices compute
         *     the others. `category` defaults to `other` and `repeatFrom` to `completion`. `startDate` and
         *     `startOdometer` are where progress counts from before the first completion. The `last…` and
         *     `previous…` fields describe the last completion, so that it can be recomputed or undone.
         */
        Reminder: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            vehicleId: components["schemas"]["RecordId"];
            title: components["schemas"]["Title"];
            category?: components["schemas"]["ReminderCategory"];
            dueDate?: components["schemas"]["CalendarDate"];
            dueOdometer?: components["schemas"]["Odometer"];
            repeatMonths?: components["schemas"]["RepeatMonths"];
            repeatDistance?: components["schemas"]["RepeatDistance"];
            repeatFrom?: components["schemas"]["RepeatOrigin"];
            anchorDayOfMonth?: number;
            notify: boolean;
            status: components["schemas"]["ReminderStatus"];
            startDate?: components["schemas"]["CalendarDate"];
            startOdometer?: components["schemas"]["Odometer"];
            lastServiceId?: components["schemas"]["RecordId"];
            lastCompletedDate?: components["schemas"]["CalendarDate"];
            lastCompletedOdometer?: components["schemas"]["Odometer"];
            previousDueDate?: components["schemas"]["CalendarDate"];
            previousDueOdometer?: components["schemas"]["Odometer"];
        };
        /** @description A photo of a vehicle or of an entry's receipt. Deleting the owner deletes it. */
        Attachment: {
            id: components["schemas"]["RecordId"];
            updatedAt: components["schemas"]["Timestamp"];
            createdAt: components["schemas"]["Timestamp"];
            vehicleId: components["schemas"]["RecordId"];
            ownerTable: components["schemas"]["AttachmentOwnerTable"];
            ownerId: components["schemas"]["RecordId"];
        };
    };
    responses: {
        /** @description A coded error. RATE_LIMITED carries a Retry-After header. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorBody"];
            };
        };
        /** @description A session token and its user. */
        Session: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["SessionResponse"];
            };
        };
        /** @description The current entitlement. */
        Entitlement: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["EntitlementState"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    checkLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The process is running. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    checkReachability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server is reachable. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
        };
    };
    checkReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description PostgreSQL answers. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    register: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegisterRequest"];
            };
        };
        responses: {
            200: components["responses"]["Session"];
            default: components["responses"]["Error"];
        };
    };
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            200: components["responses"]["Session"];
            default: components["responses"]["Error"];
        };
    };
    loginWithGoogle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GoogleLoginRequest"];
            };
        };
        responses: {
            200: components["responses"]["Session"];
            default: components["responses"]["Error"];
        };
    };
    refreshToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The new token. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    logout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every token of this session is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description The same answer for every email. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    confirmPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetConfirmation"];
            };
        };
        responses: {
            /** @description The password is replaced, Google is unlinked and every session is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    resendEmailConfirmation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A confirmation mail is queued unless the email is confirmed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /**
             * @description All server data of the user is removed. Until they expire, the user's tokens get 401
             *     ACCOUNT_DELETED on every route.
             */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    pullRecords: {
        parameters: {
            query: {
                table: components["schemas"]["TableName"];
                /** @description The cursor of the previous page. Omitted on a first pull. */
                since?: components["schemas"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Records and tombstones in the order of their changes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pushOperations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description One result for each operation, in request order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSyncStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The newest cursor of every table. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncStatus"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    openLiveConnection: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Switching to the WebSocket protocol. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getEntitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Entitlement"];
            default: components["responses"]["Error"];
        };
    };
    verifyReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyReceiptRequest"];
            };
        };
        responses: {
            200: components["responses"]["Entitlement"];
            default: components["responses"]["Error"];
        };
    };
    receiveAppStoreNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppStoreNotification"];
            };
        };
        responses: {
            /** @description The notification is processed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    downloadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["RecordId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo. NOT_FOUND until its device has uploaded it. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["RecordId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "image/jpeg": string;
            };
        };
        responses: {
            /** @description The photo is stored. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
}
