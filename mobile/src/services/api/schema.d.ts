export interface paths {
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Log In */
        post: operations["log_in"];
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
        /** Log Out */
        post: operations["log_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/authorities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Authorities */
        get: operations["get_authorities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/disposal-records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Disposal Record
         * @description Closes the operation, and queues a mail with a PDF for each registered buyer.
         */
        post: operations["create_disposal_record"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/disposal-records/{submission_id}/mails": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Disposal Mails
         * @description A buyer number that is not in the register has no mail.
         */
        get: operations["list_disposal_mails"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/receivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Receivers
         * @description The whole register in one page, so that the app can keep it for use offline.
         */
        get: operations["list_receivers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/effort-days": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Effort Day
         * @description A second submission for a date supersedes the first, and both are kept.
         */
        post: operations["create_effort_day"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Succeeds when the server can reach its database.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quota-notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Quota Notice */
        post: operations["create_quota_notice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/amending-notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Amending Notice */
        post: operations["create_amending_notice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/query-replies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Query Reply
         * @description Allowed whatever the fisher's eligibility and the state of the submission.
         */
        post: operations["create_query_reply"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Users */
        get: operations["list_users"];
        put?: never;
        /** Create User */
        post: operations["create_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pre-trip-notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Pre Trip Notice */
        post: operations["create_pre_trip_notice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/quota": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Own Quota
         * @description Every unit of every season, latest season first.
         */
        get: operations["get_own_quota"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/quota/{unit_id}/notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Own Unit Notices
         * @description The whole season in one page, newest first.
         */
        get: operations["list_own_unit_notices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reference": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Reference */
        get: operations["get_reference"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/submissions/{submission_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Submission For Review */
        get: operations["get_submission_for_review"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/submissions/{submission_id}/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Acknowledge Submission */
        post: operations["acknowledge_submission"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/submissions/{submission_id}/query": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Query Submission */
        post: operations["query_submission"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/submissions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Own Submissions */
        get: operations["list_own_submissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/submissions/{submission_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Own Submission */
        get: operations["get_own_submission"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/operations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Own Operations
         * @description Newest first. A page holds 5 closed operations; the first also holds every open one.
         */
        get: operations["list_own_operations"];
        put?: never;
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
        /**
         * AccountStatus
         * @enum {string}
         */
        AccountStatus: "invited" | "active" | "deactivated";
        /** AmendingNoticeBody */
        AmendingNoticeBody: {
            /**
             * Id
             * Format: uuid
             * @description Generated on the phone. Sending it again is a replay.
             */
            id: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /**
             * Operationid
             * Format: uuid
             */
            operationId: string;
            /** Newplace */
            newPlace: string;
            /**
             * Newexpectedat
             * Format: date-time
             */
            newExpectedAt: string;
            /** Reason */
            reason: string;
        };
        /** AssociationReply */
        AssociationReply: {
            /**
             * Fisherlicenceid
             * Format: uuid
             */
            fisherLicenceId: string;
            /**
             * Primarylicenceid
             * Format: uuid
             */
            primaryLicenceId: string;
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
        };
        /** AuthoritiesReply */
        AuthoritiesReply: {
            /** Eligible */
            eligible: boolean;
            ineligibilityCause: components["schemas"]["IneligibilityCause"] | null;
            /** Licences */
            licences: components["schemas"]["LicenceReply"][];
            association: components["schemas"]["AssociationReply"] | null;
            /** Vessels */
            vessels: components["schemas"]["VesselReply"][];
        };
        /** CatchLine */
        CatchLine: {
            /**
             * Species
             * @description A CAAB code.
             */
            species: string;
            /** Weightkg */
            weightKg: number | string;
            /** Count */
            count?: number | null;
        };
        /** CreateUserBody */
        CreateUserBody: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
        };
        /** DisposalLine */
        DisposalLine: {
            /**
             * Species
             * @description A CAAB code.
             */
            species: string;
            /** Weightkg */
            weightKg: number | string;
            /**
             * Receiverid
             * @description A buyer number, or `personal_use`.
             */
            receiverId: string;
            /**
             * Priceaud
             * @description The total for the line.
             */
            priceAud?: number | string | null;
        };
        /** DisposalMailReply */
        DisposalMailReply: {
            /** Buyernumber */
            buyerNumber: string;
            /**
             * State
             * @description `retrying` follows a failed attempt.
             * @enum {string}
             */
            state: "queued" | "retrying" | "sent";
            /** Sentat */
            sentAt: string | null;
        };
        /** DisposalRecordBody */
        DisposalRecordBody: {
            /**
             * Id
             * Format: uuid
             * @description Generated on the phone. Sending it again is a replay.
             */
            id: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /**
             * Operationid
             * Format: uuid
             */
            operationId: string;
            /** Lines */
            lines: components["schemas"]["DisposalLine"][];
        };
        /**
         * EffortDayBody
         * @description A no-fishing day needs only `date` and `noFishingReason`.
         */
        EffortDayBody: {
            /**
             * Id
             * Format: uuid
             * @description Generated on the phone. Sending it again is a replay.
             */
            id: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /**
             * Operationid
             * Format: uuid
             */
            operationId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Lat */
            lat?: number | null;
            /** Lon */
            lon?: number | null;
            /** Gear */
            gear?: string | null;
            /** Effortvalue */
            effortValue?: number | null;
            effortUnit?: components["schemas"]["EffortUnit"] | null;
            /** Nofishingreason */
            noFishingReason?: string | null;
            /**
             * Catch
             * @default []
             */
            catch: components["schemas"]["CatchLine"][];
        };
        /**
         * EffortUnit
         * @enum {string}
         */
        EffortUnit: "net_hours" | "hooks" | "pots" | "shots" | "diver_hours";
        /**
         * EntityType
         * @enum {string}
         */
        EntityType: "pre_trip_notice" | "quota_notice" | "amending_notice" | "effort_day" | "disposal_record" | "manual_position_report" | "tep_report" | "query_reply";
        /** ErrorReply */
        ErrorReply: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fielderrors */
            fieldErrors: {
                [key: string]: string;
            };
        };
        /**
         * EventKind
         * @enum {string}
         */
        EventKind: "acknowledged" | "queried" | "replied";
        /** EventReply */
        EventReply: {
            kind: components["schemas"]["EventKind"];
            /** Actorname */
            actorName: string;
            actorRole: components["schemas"]["Role"];
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Note */
            note: string | null;
        };
        /** FisheryRow */
        FisheryRow: {
            /** Code */
            code: string;
            /** Name */
            name: string;
            /** Manualreportintervalminutes */
            manualReportIntervalMinutes: number;
        };
        /**
         * Flag
         * @enum {string}
         */
        Flag: "received_late" | "clock_skew" | "insufficient_lead_time" | "landing_place_mismatch" | "no_prior_notice" | "prior_weight_mismatch" | "over_quota" | "no_allocation" | "correction" | "overlapping_operation" | "licence_lapsed" | "tracker_reporting" | "unreported_quota_species" | "unknown_receiver";
        /**
         * IneligibilityCause
         * @enum {string}
         */
        IneligibilityCause: "no_fisher_licence" | "fisher_licence_suspended" | "fisher_licence_expired" | "no_primary_licence" | "primary_licence_suspended" | "primary_licence_expired";
        /** LandingPlaceRow */
        LandingPlaceRow: {
            /** Name */
            name: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
        /** LicenceReply */
        LicenceReply: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Number */
            number: string;
            type: components["schemas"]["LicenceType"];
            /**
             * Holderuserid
             * Format: uuid
             */
            holderUserId: string;
            /** Holdername */
            holderName: string;
            status: components["schemas"]["LicenceStatus"];
            /**
             * Expiry
             * Format: date
             */
            expiry: string;
            /** Symbols */
            symbols: string[];
            /** Primaryvesselid */
            primaryVesselId: string | null;
        };
        /**
         * LicenceStatus
         * @enum {string}
         */
        LicenceStatus: "active" | "suspended" | "expired";
        /**
         * LicenceType
         * @enum {string}
         */
        LicenceType: "fisher" | "primary";
        /** LoginBody */
        LoginBody: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** LoginReply */
        LoginReply: {
            /** Eligible */
            eligible: boolean;
            ineligibilityCause: components["schemas"]["IneligibilityCause"] | null;
            /** Licences */
            licences: components["schemas"]["LicenceReply"][];
            association: components["schemas"]["AssociationReply"] | null;
            /** Vessels */
            vessels: components["schemas"]["VesselReply"][];
            /** Token */
            token: string;
            user: components["schemas"]["UserReply"];
        };
        /**
         * NoticeKind
         * @enum {string}
         */
        NoticeKind: "prior" | "emergency" | "weight" | "retained";
        /** OfficerQueryBody */
        OfficerQueryBody: {
            /** Note */
            note: string;
        };
        /** OperationReply */
        OperationReply: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Licenceid
             * Format: uuid
             */
            licenceId: string;
            /**
             * Vesselid
             * Format: uuid
             */
            vesselId: string;
            /** Symbol */
            symbol: string;
            /** Crew */
            crew: number;
            status: components["schemas"]["OperationStatus"];
            /** Landingplace */
            landingPlace: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Departat
             * Format: date-time
             */
            departAt: string;
            /** Expectedlandat */
            expectedLandAt: string | null;
            /** Landedat */
            landedAt: string | null;
            /**
             * Submissions
             * @description Every version, in receipt order.
             */
            submissions: components["schemas"]["SubmissionReply"][];
        };
        /**
         * OperationStatus
         * @description A draft operation exists only on the phone, as a pre-trip notice that is not yet sent.
         * @enum {string}
         */
        OperationStatus: "active" | "landed" | "closed";
        /** Page[DisposalMailReply] */
        Page_DisposalMailReply_: {
            /** Items */
            items: components["schemas"]["DisposalMailReply"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[OperationReply] */
        Page_OperationReply_: {
            /** Items */
            items: components["schemas"]["OperationReply"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[QuotaNoticeEntry] */
        Page_QuotaNoticeEntry_: {
            /** Items */
            items: components["schemas"]["QuotaNoticeEntry"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ReceiverSummary] */
        Page_ReceiverSummary_: {
            /** Items */
            items: components["schemas"]["ReceiverSummary"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[SubmissionReply] */
        Page_SubmissionReply_: {
            /** Items */
            items: components["schemas"]["SubmissionReply"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[UserSummary] */
        Page_UserSummary_: {
            /** Items */
            items: components["schemas"]["UserSummary"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** PreTripNoticeBody */
        PreTripNoticeBody: {
            /**
             * Id
             * Format: uuid
             * @description Generated on the phone. Sending it again is a replay.
             */
            id: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /**
             * Vesselid
             * Format: uuid
             */
            vesselId: string;
            /** Symbol */
            symbol: string;
            /**
             * Departat
             * Format: date-time
             */
            departAt: string;
            /** Landingplace */
            landingPlace: string;
            /**
             * Crew
             * @description People on board, the skipper included.
             */
            crew: number;
            /**
             * Transhipping
             * @default false
             */
            transhipping: boolean;
            /**
             * Filleting
             * @default false
             */
            filleting: boolean;
            /** Expectedlandat */
            expectedLandAt?: string | null;
        };
        /** QueryReplyBody */
        QueryReplyBody: {
            /**
             * Id
             * Format: uuid
             * @description Generated on the phone. Sending it again is a replay.
             */
            id: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /**
             * Submissionid
             * Format: uuid
             */
            submissionId: string;
            /** Note */
            note: string;
        };
        /** QuotaCategoryRow */
        QuotaCategoryRow: {
            /** Code */
            code: string;
            /** Name */
            name: string;
            /** Fisheries */
            fisheries: string[];
            /** Seasonstart */
            seasonStart: string;
        };
        /** QuotaNoticeBody */
        QuotaNoticeBody: {
            /**
             * Id
             * Format: uuid
             * @description Generated on the phone. Sending it again is a replay.
             */
            id: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /**
             * Operationid
             * Format: uuid
             */
            operationId: string;
            kind: components["schemas"]["NoticeKind"];
            /** Lines */
            lines: components["schemas"]["WeightLine"][];
            /** Landingplace */
            landingPlace: string;
            /** Expectedlandat */
            expectedLandAt?: string | null;
            /** Landedat */
            landedAt?: string | null;
            /** Reason */
            reason?: string | null;
            /** Supersedesid */
            supersedesId?: string | null;
            /**
             * Nilcatch
             * @default false
             */
            nilCatch: boolean;
        };
        /**
         * QuotaNoticeEntry
         * @description A notice's total in one quota unit.
         */
        QuotaNoticeEntry: {
            /**
             * Submissionid
             * Format: uuid
             */
            submissionId: string;
            /** Receiptno */
            receiptNo: string;
            kind: components["schemas"]["NoticeKind"];
            /**
             * Countedon
             * Format: date
             */
            countedOn: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Weightkg */
            weightKg: number;
            /** Issuperseded */
            isSuperseded: boolean;
            /** Fishername */
            fisherName: string;
            /** Vesselname */
            vesselName: string;
            /**
             * Balancekg
             * @description The available weight after this notice.
             */
            balanceKg: number;
        };
        /**
         * QuotaReply
         * @description Read in one snapshot, so that a phone can tell which of its notices the balances count.
         */
        QuotaReply: {
            /** Items */
            items: components["schemas"]["QuotaUnitReply"][];
            /** Nextcursor */
            nextCursor?: string | null;
            /**
             * Recentnoticeids
             * @description The caller's 20 most recently received weight and retained notices.
             */
            recentNoticeIds: string[];
            /**
             * Lastnoticereceivedat
             * @description The receipt time of the newest of `recentNoticeIds`.
             */
            lastNoticeReceivedAt: string | null;
        };
        /** QuotaUnitReply */
        QuotaUnitReply: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Licenceid
             * Format: uuid
             */
            licenceId: string;
            /** Category */
            category: string;
            /**
             * Species
             * @description The display name of the category.
             */
            species: string;
            /** Season */
            season: string;
            /**
             * Startson
             * Format: date
             */
            startsOn: string;
            /**
             * Endson
             * Format: date
             */
            endsOn: string;
            /** Allocationkg */
            allocationKg: number;
            /** Reportedkg */
            reportedKg: number;
            /** Availablekg */
            readonly availableKg: number;
        };
        /** Receipt */
        Receipt: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Receiptno */
            receiptNo: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            state: components["schemas"]["SubmissionState"];
            /** Flags */
            flags: components["schemas"]["Flag"][];
        };
        /** ReceiverSummary */
        ReceiverSummary: {
            /** Buyernumber */
            buyerNumber: string;
            /** Name */
            name: string;
        };
        /** ReferenceReply */
        ReferenceReply: {
            /** Fisheries */
            fisheries: components["schemas"]["FisheryRow"][];
            /** Symbols */
            symbols: components["schemas"]["SymbolRow"][];
            /** Quotacategories */
            quotaCategories: components["schemas"]["QuotaCategoryRow"][];
            /** Species */
            species: components["schemas"]["SpeciesRow"][];
            /** Landingplaces */
            landingPlaces: components["schemas"]["LandingPlaceRow"][];
            /** Tepspecies */
            tepSpecies: components["schemas"]["TepSpeciesRow"][];
            /** Contactphone */
            contactPhone: string;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "fisher" | "officer";
        /** SpeciesRow */
        SpeciesRow: {
            /** Caabcode */
            caabCode: string;
            /** Commonname */
            commonName: string;
            /** Scientificname */
            scientificName: string;
            /** Fisheries */
            fisheries: string[];
            /** Quotacategory */
            quotaCategory: string | null;
        };
        /** SubmissionDetail */
        SubmissionDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Receiptno */
            receiptNo: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            state: components["schemas"]["SubmissionState"];
            /** Flags */
            flags: components["schemas"]["Flag"][];
            entityType: components["schemas"]["EntityType"];
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /**
             * Error
             * @description Set only on the phone, for a refused item.
             */
            error?: null;
            /**
             * Officernote
             * @description The note of the latest query.
             */
            officerNote: string | null;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Operationid */
            operationId: string | null;
            /** Supersedesid */
            supersedesId: string | null;
            /** Supersededbyid */
            supersededById: string | null;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Fishername */
            fisherName: string;
            /** Licencenumber */
            licenceNumber: string;
            vessel: components["schemas"]["VesselSummary"] | null;
            /** Fishery */
            fishery: string | null;
            /**
             * Content
             * @description The request body without `id` and `submittedAt`, plus server-derived fields.
             */
            content: {
                [key: string]: unknown;
            };
            /**
             * Events
             * @description Oldest first.
             */
            events: components["schemas"]["EventReply"][];
            /**
             * Versions
             * @description The chain of versions that includes this one, oldest first.
             */
            versions: components["schemas"]["SubmissionReply"][];
            operation: components["schemas"]["OperationReply"] | null;
        };
        /** SubmissionReply */
        SubmissionReply: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Receiptno */
            receiptNo: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            state: components["schemas"]["SubmissionState"];
            /** Flags */
            flags: components["schemas"]["Flag"][];
            entityType: components["schemas"]["EntityType"];
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /**
             * Error
             * @description Set only on the phone, for a refused item.
             */
            error?: null;
            /**
             * Officernote
             * @description The note of the latest query.
             */
            officerNote: string | null;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
            /** Operationid */
            operationId: string | null;
            /** Supersedesid */
            supersedesId: string | null;
            /** Supersededbyid */
            supersededById: string | null;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Fishername */
            fisherName: string;
            /** Licencenumber */
            licenceNumber: string;
            vessel: components["schemas"]["VesselSummary"] | null;
            /** Fishery */
            fishery: string | null;
            /**
             * Content
             * @description The request body without `id` and `submittedAt`, plus server-derived fields.
             */
            content: {
                [key: string]: unknown;
            };
            /**
             * Events
             * @description Oldest first.
             */
            events: components["schemas"]["EventReply"][];
        };
        /**
         * SubmissionState
         * @enum {string}
         */
        SubmissionState: "received" | "acknowledged" | "queried";
        /** SymbolRow */
        SymbolRow: {
            /** Symbol */
            symbol: string;
            /** Name */
            name: string;
            /** Fishery */
            fishery: string | null;
            /** Supported */
            supported: boolean;
            /** Gear */
            gear: string[];
            effortUnit: components["schemas"]["EffortUnit"] | null;
        };
        /** TepSpeciesRow */
        TepSpeciesRow: {
            /** Caabcode */
            caabCode: string;
            /** Commonname */
            commonName: string;
            /** Scientificname */
            scientificName: string;
            /** Group */
            group: string;
            /** Epbcthreatstatus */
            epbcThreatStatus: string | null;
            /** Ncastatus */
            ncaStatus: string | null;
            /** Otherprotection */
            otherProtection: string | null;
            /** Features */
            features: string[];
            /** Handlinginstructions */
            handlingInstructions: string;
        };
        /** UserReply */
        UserReply: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Fisherlicenceid */
            fisherLicenceId: string | null;
        };
        /** UserSummary */
        UserSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            role: components["schemas"]["Role"];
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            status: components["schemas"]["AccountStatus"];
        };
        /** VesselReply */
        VesselReply: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Mark */
            mark: string;
            /** Isprimary */
            isPrimary: boolean;
            /** Trackerid */
            trackerId: string | null;
        };
        /** VesselSummary */
        VesselSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Mark */
            mark: string;
        };
        /** WeightLine */
        WeightLine: {
            /**
             * Species
             * @description A CAAB code.
             */
            species: string;
            /** Weightkg */
            weightKg: number | string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    log_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginReply"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    log_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    get_authorities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthoritiesReply"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    create_disposal_record: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DisposalRecordBody"];
            };
        };
        responses: {
            /** @description A replay: the original receipt */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    list_disposal_mails: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_DisposalMailReply_"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    list_receivers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReceiverSummary_"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    create_effort_day: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EffortDayBody"];
            };
        };
        responses: {
            /** @description A replay: the original receipt */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: string;
                    };
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    create_quota_notice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuotaNoticeBody"];
            };
        };
        responses: {
            /** @description A replay: the original receipt */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    create_amending_notice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AmendingNoticeBody"];
            };
        };
        responses: {
            /** @description A replay: the original receipt */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    create_query_reply: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QueryReplyBody"];
            };
        };
        responses: {
            /** @description A replay: the original receipt */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    list_users: {
        parameters: {
            query?: {
                search?: string;
                role?: components["schemas"]["Role"] | null;
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_UserSummary_"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    create_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateUserBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserSummary"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    create_pre_trip_notice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PreTripNoticeBody"];
            };
        };
        responses: {
            /** @description A replay: the original receipt */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Receipt"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    get_own_quota: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuotaReply"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    list_own_unit_notices: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                unit_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_QuotaNoticeEntry_"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    get_reference: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReferenceReply"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    get_submission_for_review: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmissionDetail"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    acknowledge_submission: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmissionReply"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    query_submission: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OfficerQueryBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmissionReply"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    list_own_submissions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                state?: components["schemas"]["SubmissionState"] | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SubmissionReply_"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    get_own_submission: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmissionDetail"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    list_own_operations: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_OperationReply_"];
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
}
