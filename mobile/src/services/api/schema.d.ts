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
    "/auth/password-reset-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Password Reset */
        post: operations["request_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code-redemptions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Redeem Code */
        post: operations["redeem_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change Password */
        put: operations["change_password"];
        post?: never;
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
    "/manual-position-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Manual Position Report */
        post: operations["create_manual_position_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tep-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Tep Report */
        post: operations["create_tep_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/arrivals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Arrivals
         * @description Active operations that have an expected landing time, emergencies first.
         */
        get: operations["list_arrivals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/audit-log": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Audit Log */
        get: operations["search_audit_log"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authority-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Licences */
        get: operations["count_licences"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authorities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Licences */
        get: operations["search_licences"];
        put?: never;
        /** Issue Licence */
        post: operations["issue_licence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authorities/{licence_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Licence */
        get: operations["get_licence"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authorities/{licence_id}/renew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Renew Licence */
        post: operations["renew_licence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authorities/{licence_id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suspend Licence */
        post: operations["suspend_licence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authorities/{licence_id}/reinstate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reinstate Licence */
        post: operations["reinstate_licence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authorities/{licence_id}/symbols": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set Symbols */
        put: operations["set_symbols"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authorities/{licence_id}/association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Associate Licences */
        put: operations["associate_licences"];
        post?: never;
        /** End Association */
        delete: operations["end_association"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/authorities/{licence_id}/vessels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add Vessel */
        post: operations["add_vessel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/vessels/{vessel_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Vessel */
        put: operations["update_vessel"];
        post?: never;
        /** Remove Vessel */
        delete: operations["remove_vessel"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/exports/submissions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export Submissions
         * @description The inbox rows that match the filters, newest first.
         */
        get: operations["export_submissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/exports/quota-balances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export Quota Balances
         * @description One row for each quota unit of the current season, by licence number.
         */
        get: operations["export_quota_balances"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/imports/{kind}/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Import Template */
        get: operations["get_import_template"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/imports/{kind}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Import */
        post: operations["preview_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/imports/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import File */
        post: operations["import_file"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/submissions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Inbox Submissions
         * @description Newest first, by receipt time.
         */
        get: operations["list_inbox_submissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/submissions/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Inbox Counts */
        get: operations["get_inbox_counts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/submissions/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Acknowledge Submissions */
        post: operations["acknowledge_submissions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/quota-seasons": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Category Seasons */
        get: operations["list_category_seasons"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/quota": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Allocate Quota */
        post: operations["allocate_quota"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/quota/{unit_id}/adjust": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Adjust Allocation */
        post: operations["adjust_allocation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/receivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Receivers */
        get: operations["search_receivers"];
        /**
         * Update Receiver
         * @description `buyerNumber` names the receiver. It is not in the path, because it may contain a slash.
         */
        put: operations["update_receiver"];
        /** Add Receiver */
        post: operations["add_receiver"];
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
    "/officer/users/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get User */
        get: operations["get_user"];
        /** Update User */
        put: operations["update_user"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/users/{user_id}/resend-invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Invitation */
        post: operations["resend_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/users/{user_id}/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign User Out */
        post: operations["sign_user_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/users/{user_id}/deactivate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Deactivate User */
        post: operations["deactivate_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/users/{user_id}/reactivate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reactivate User */
        post: operations["reactivate_user"];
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
    "/tep/species": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Tep Species */
        get: operations["list_tep_species"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tep/photos/{photo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Tep Photo */
        get: operations["get_tep_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/tep/species/{species_id}/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload Tep Photo */
        post: operations["upload_tep_photo"];
        /** Remove Tep Photo */
        delete: operations["remove_tep_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tracker/pings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Pings */
        post: operations["create_pings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tracker/{vesselId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Tracker */
        get: operations["get_tracker"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/officer/trackers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Tracker Board */
        get: operations["get_tracker_board"];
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
        /** AdjustmentBody */
        AdjustmentBody: {
            /**
             * Previousallocationkg
             * @description The allocation that the officer saw. A different stored value gives a 409.
             */
            previousAllocationKg: number | string;
            /** Allocationkg */
            allocationKg: number | string;
            /** Reason */
            reason: string;
        };
        /** AllocationBody */
        AllocationBody: {
            /**
             * Licenceid
             * Format: uuid
             */
            licenceId: string;
            /** Category */
            category: string;
            /**
             * Season
             * @description As in "2026-27" or "2027". The default is the current season.
             */
            season?: string | null;
            /** Allocationkg */
            allocationKg: number | string;
        };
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
        /** AmendmentSummary */
        AmendmentSummary: {
            /** Oldplace */
            oldPlace: string;
            /** Newplace */
            newPlace: string;
            /** Reason */
            reason: string;
            /**
             * Submittedat
             * Format: date-time
             */
            submittedAt: string;
        };
        /** ArrivalReply */
        ArrivalReply: {
            /**
             * Operationid
             * Format: uuid
             */
            operationId: string;
            vessel: components["schemas"]["VesselSummary"];
            /** Licencenumber */
            licenceNumber: string;
            /** Fishername */
            fisherName: string;
            /** Fishery */
            fishery: string;
            /** Landingplace */
            landingPlace: string;
            /**
             * Expectedlandat
             * Format: date-time
             */
            expectedLandAt: string;
            /**
             * Emergencyreason
             * @description Set if the trip has an emergency notice.
             */
            emergencyReason: string | null;
            onBoard: components["schemas"]["OnBoard"];
            /** @description The latest amending notice. */
            amendment: components["schemas"]["AmendmentSummary"] | null;
            /**
             * Latestnoticeid
             * Format: uuid
             * @description The notice that last declared the landing.
             */
            latestNoticeId: string;
        };
        /** ArrivalsPage */
        ArrivalsPage: {
            /** Items */
            items: components["schemas"]["ArrivalReply"][];
            /** Nextcursor */
            nextCursor?: string | null;
            /**
             * Landingplaces
             * @description Unaffected by the filter.
             */
            landingPlaces: components["schemas"]["LandingPlaceCount"][];
        };
        /** AssociationBody */
        AssociationBody: {
            /**
             * Primarylicenceid
             * Format: uuid
             */
            primaryLicenceId: string;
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
        /** AuditEntryReply */
        AuditEntryReply: {
            /** Id */
            id: number;
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Actorname */
            actorName: string;
            /** Action */
            action: string;
            /** Subject */
            subject: string;
            /** Licenceid */
            licenceId: string | null;
            /** Details */
            details: {
                [key: string]: unknown;
            };
            /** Reason */
            reason: string | null;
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
        /** Body_import_file */
        Body_import_file: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_preview_import */
        Body_preview_import: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_upload_tep_photo */
        Body_upload_tep_photo: {
            /**
             * File
             * Format: binary
             * @description A JPEG, PNG or WebP image of up to 10 MB.
             */
            file: string;
        };
        /** BulkAcknowledgementBody */
        BulkAcknowledgementBody: {
            /** Submissionids */
            submissionIds: string[];
        };
        /** BulkAcknowledgementReply */
        BulkAcknowledgementReply: {
            /**
             * Acknowledgedids
             * @description Leaves out those that another officer has acknowledged or queried.
             */
            acknowledgedIds: string[];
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
        /** CategorySeasons */
        CategorySeasons: {
            /** Code */
            code: string;
            /** Name */
            name: string;
            /** Fisheries */
            fisheries: string[];
            /**
             * Seasons
             * @description The previous, current and next seasons.
             */
            seasons: components["schemas"]["SeasonReply"][];
        };
        /** CodeRedemptionBody */
        CodeRedemptionBody: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
            /** Newpassword */
            newPassword: string;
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
        /**
         * FeedState
         * @enum {string}
         */
        FeedState: "running" | "outage" | "recovering";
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
         * ImportKind
         * @enum {string}
         */
        ImportKind: "licences" | "quota";
        /** ImportReport */
        ImportReport: {
            /** Changes */
            changes: components["schemas"]["RowChange"][];
            /** Errors */
            errors: components["schemas"]["RowError"][];
            /** Unchangedcount */
            unchangedCount: number;
            /** Invitationcount */
            invitationCount: number;
            /** Ignoredcolumns */
            ignoredColumns: string[];
        };
        /**
         * InboxCounts
         * @description Submissions that await review. Counting stops at 1,000.
         */
        InboxCounts: {
            /** Emergency */
            emergency: number;
            /** Flagged */
            flagged: number;
            /** Toreview */
            toReview: number;
        };
        /**
         * IneligibilityCause
         * @enum {string}
         */
        IneligibilityCause: "no_fisher_licence" | "fisher_licence_suspended" | "fisher_licence_expired" | "no_primary_licence" | "primary_licence_suspended" | "primary_licence_expired";
        /** LandingPlaceCount */
        LandingPlaceCount: {
            /** Name */
            name: string;
            /** Arrivalcount */
            arrivalCount: number;
        };
        /** LandingPlaceRow */
        LandingPlaceRow: {
            /** Name */
            name: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
        /** LicenceBody */
        LicenceBody: {
            type: components["schemas"]["LicenceType"];
            /** Number */
            number: string;
            /**
             * Holderuserid
             * Format: uuid
             */
            holderUserId: string;
            /**
             * Expiry
             * Format: date
             */
            expiry: string;
            /** Symbols */
            symbols?: string[];
        };
        /** LicenceCounts */
        LicenceCounts: {
            /** Active */
            active: number;
            /** Expiring */
            expiring: number;
            /** Suspended */
            suspended: number;
            /** Expired */
            expired: number;
        };
        /** LicenceDetail */
        LicenceDetail: {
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
            suspension: components["schemas"]["SuspensionReply"] | null;
            /** Associatedlicences */
            associatedLicences: components["schemas"]["LicenceReply"][];
            /** Vessels */
            vessels: components["schemas"]["VesselReply"][];
            /** Quotaunits */
            quotaUnits: components["schemas"]["QuotaUnitReply"][];
            setup: components["schemas"]["SetupReply"];
        };
        /**
         * LicenceFilter
         * @description The statuses, and `EXPIRING`: the active licences that expire within 30 days.
         * @enum {string}
         */
        LicenceFilter: "active" | "expiring" | "suspended" | "expired";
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
        /** LicenceSummary */
        LicenceSummary: {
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
            /** Primaryvesselname */
            primaryVesselName: string | null;
        };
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
        /** ManualPositionReportBody */
        ManualPositionReportBody: {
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
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Note */
            note?: string | null;
        };
        /** ManualReportReply */
        ManualReportReply: {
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
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Note */
            note: string | null;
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
        /** OnBoard */
        OnBoard: {
            /**
             * Source
             * @description The latest prior or emergency notice or, without one, the catch log.
             * @enum {string}
             */
            source: "notice" | "log";
            /**
             * Lines
             * @description Heaviest first.
             */
            lines: components["schemas"]["OnBoardLine"][];
        };
        /** OnBoardLine */
        OnBoardLine: {
            /** Species */
            species: string;
            /** Weightkg */
            weightKg: number;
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
        /** Page[AuditEntryReply] */
        Page_AuditEntryReply_: {
            /** Items */
            items: components["schemas"]["AuditEntryReply"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[CategorySeasons] */
        Page_CategorySeasons_: {
            /** Items */
            items: components["schemas"]["CategorySeasons"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[DisposalMailReply] */
        Page_DisposalMailReply_: {
            /** Items */
            items: components["schemas"]["DisposalMailReply"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[LicenceSummary] */
        Page_LicenceSummary_: {
            /** Items */
            items: components["schemas"]["LicenceSummary"][];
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
        /** Page[RegisteredReceiver] */
        Page_RegisteredReceiver_: {
            /** Items */
            items: components["schemas"]["RegisteredReceiver"][];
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
        /** Page[TepSpeciesReply] */
        Page_TepSpeciesReply_: {
            /** Items */
            items: components["schemas"]["TepSpeciesReply"][];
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
        /** PasswordChangeBody */
        PasswordChangeBody: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** PasswordResetRequestBody */
        PasswordResetRequestBody: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** Ping */
        Ping: {
            /** Trackerid */
            trackerId: string;
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
        /** PingBatch */
        PingBatch: {
            /** Pings */
            pings: {
                /** Trackerid */
                trackerId: string;
                /**
                 * At
                 * Format: date-time
                 */
                at: string;
                /** Lat */
                lat: number;
                /** Lon */
                lon: number;
            }[];
        };
        /** PingBatchReply */
        PingBatchReply: {
            /**
             * Acceptedcount
             * @description Includes repeats of stored pings.
             */
            acceptedCount: number;
            /** Rejected */
            rejected: components["schemas"]["RejectedPing"][];
        };
        /**
         * PingPeriod
         * @description A run of pings at most 30 minutes apart.
         */
        PingPeriod: {
            /**
             * Firstat
             * Format: date-time
             */
            firstAt: string;
            /**
             * Lastat
             * Format: date-time
             */
            lastAt: string;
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
        /** ReasonBody */
        ReasonBody: {
            /** Reason */
            reason: string;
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
        /** ReceiverBody */
        ReceiverBody: {
            /** Buyernumber */
            buyerNumber: string;
            /** Name */
            name: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Isactive
             * @default true
             */
            isActive: boolean;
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
        /** RegisteredReceiver */
        RegisteredReceiver: {
            /** Buyernumber */
            buyerNumber: string;
            /** Name */
            name: string;
            /** Email */
            email: string;
            /** Isactive */
            isActive: boolean;
        };
        /** RejectedPing */
        RejectedPing: {
            /**
             * Index
             * @description Zero-based, in `pings`.
             */
            index: number;
            /**
             * Code
             * @enum {string}
             */
            code: "invalid_ping" | "unknown_tracker" | "future_ping";
            /** Message */
            message: string;
        };
        /** RenewalBody */
        RenewalBody: {
            /**
             * Expiry
             * Format: date
             */
            expiry: string;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "fisher" | "officer";
        /** RowChange */
        RowChange: {
            /** Row */
            row: number;
            /** Licencenumber */
            licenceNumber: string;
            /**
             * Isnew
             * @description False for a renewal or an adjustment.
             */
            isNew: boolean;
            /** Description */
            description: string;
        };
        /** RowError */
        RowError: {
            /**
             * Row
             * @description As a spreadsheet numbers it, from 1 at the top of the file.
             */
            row: number;
            /**
             * Column
             * @description The heading in the file. Null for the whole row.
             */
            column: string | null;
            /** Value */
            value: string | null;
            /** Message */
            message: string;
        };
        /** SeasonReply */
        SeasonReply: {
            /** Label */
            label: string;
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
        };
        /**
         * SetupReply
         * @description The pair that a licence is in or, without an association, could form with its holder's.
         */
        SetupReply: {
            fisherLicence: components["schemas"]["LicenceReply"] | null;
            primaryLicence: components["schemas"]["LicenceReply"] | null;
            /** Isassociated */
            isAssociated: boolean;
            /** Hasquota */
            hasQuota: boolean;
        };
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
        /** SuspensionReply */
        SuspensionReply: {
            /**
             * Startsat
             * Format: date-time
             */
            startsAt: string;
            /** Reason */
            reason: string | null;
        };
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
        /** SymbolsBody */
        SymbolsBody: {
            /** Symbols */
            symbols: string[];
        };
        /**
         * TepCondition
         * @enum {string}
         */
        TepCondition: "alive" | "injured" | "dead";
        /**
         * TepInteraction
         * @enum {string}
         */
        TepInteraction: "caught" | "entangled" | "struck" | "observed";
        /**
         * TepReportBody
         * @description `speciesId` is null when the fisher is sure only of the `group`.
         */
        TepReportBody: {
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
            /** Operationid */
            operationId?: string | null;
            /** Speciesid */
            speciesId?: string | null;
            /** Group */
            group?: string | null;
            /** Count */
            count: number;
            interaction: components["schemas"]["TepInteraction"];
            condition: components["schemas"]["TepCondition"];
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /**
             * At
             * Format: date-time
             */
            at: string;
        };
        /** TepSpeciesReply */
        TepSpeciesReply: {
            /**
             * Id
             * @description A CAAB code.
             */
            id: string;
            /** Commonname */
            commonName: string;
            /** Scientificname */
            scientificName: string;
            /** Group */
            group: string;
            /**
             * Status
             * @description The protection status, in words.
             */
            status: string;
            /**
             * Features
             * @description The identifying features, as sentences.
             */
            features: string;
            /**
             * Imageurl
             * @description The path of an officer's photo on this API. Null if the species has none.
             */
            imageUrl: string | null;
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
        /**
         * TrackerBoard
         * @description Every vessel at sea, worst first, on one page.
         */
        TrackerBoard: {
            /** Items */
            items: components["schemas"]["TrackerBoardItem"][];
            /** Nextcursor */
            nextCursor?: string | null;
            /**
             * Checkedat
             * Format: date-time
             */
            checkedAt: string;
            feedState: components["schemas"]["FeedState"];
            /** Outagestartedat */
            outageStartedAt: string | null;
        };
        /** TrackerBoardItem */
        TrackerBoardItem: {
            /** Trackerid */
            trackerId: string | null;
            state: components["schemas"]["TrackerState"];
            /** Lastpingat */
            lastPingAt: string | null;
            /** Lat */
            lat: number | null;
            /** Lon */
            lon: number | null;
            /**
             * Isfeedoutage
             * @description The tracker is silent, and an outage of the whole feed may be the only cause.
             */
            isFeedOutage: boolean;
            vessel: components["schemas"]["VesselSummary"];
            /**
             * Operationid
             * Format: uuid
             */
            operationId: string;
            /** Fishery */
            fishery: string;
            /** Fishername */
            fisherName: string;
            /** Licencenumber */
            licenceNumber: string;
            /** Faultopenedat */
            faultOpenedAt: string | null;
            /** Lastmanualreportat */
            lastManualReportAt: string | null;
            /** Manualreportdueat */
            manualReportDueAt: string | null;
            /** Isoverdue */
            isOverdue: boolean;
        };
        /** TrackerReply */
        TrackerReply: {
            /** Trackerid */
            trackerId: string | null;
            state: components["schemas"]["TrackerState"];
            /** Lastpingat */
            lastPingAt: string | null;
            /** Lat */
            lat: number | null;
            /** Lon */
            lon: number | null;
            /**
             * Isfeedoutage
             * @description The tracker is silent, and an outage of the whole feed may be the only cause.
             */
            isFeedOutage: boolean;
            /**
             * Vesselid
             * Format: uuid
             */
            vesselId: string;
            /**
             * Checkedat
             * Format: date-time
             */
            checkedAt: string;
            /**
             * Pingperiods
             * @description Of the last 12 hours, oldest first.
             */
            pingPeriods: components["schemas"]["PingPeriod"][];
            /**
             * Manualreports
             * @description The latest 50, newest first.
             */
            manualReports: components["schemas"]["ManualReportReply"][];
        };
        /**
         * TrackerState
         * @enum {string}
         */
        TrackerState: "reporting" | "delayed" | "not_reporting";
        /** UserDetail */
        UserDetail: {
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
            /** Licences */
            licences: components["schemas"]["LicenceReply"][];
            /** Sessions */
            sessions: components["schemas"]["UserSessionReply"][];
        };
        /** UserDetailsBody */
        UserDetailsBody: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Displayname */
            displayName: string;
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
        /** UserSessionReply */
        UserSessionReply: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastusedat
             * Format: date-time
             */
            lastUsedAt: string;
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
        /** VesselBody */
        VesselBody: {
            /** Name */
            name: string;
            /** Mark */
            mark: string;
            /**
             * Isprimary
             * @description True takes the role from the current primary vessel.
             */
            isPrimary: boolean;
            /** Trackerid */
            trackerId?: string | null;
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
    request_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequestBody"];
            };
        };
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
    redeem_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRedemptionBody"];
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
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeBody"];
            };
        };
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
    create_manual_position_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ManualPositionReportBody"];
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
    create_tep_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TepReportBody"];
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
    list_arrivals: {
        parameters: {
            query?: {
                landingPlace?: string | null;
                cursor?: number;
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
                    "application/json": components["schemas"]["ArrivalsPage"];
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
    search_audit_log: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string;
                licenceId?: string | null;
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
                    "application/json": components["schemas"]["Page_AuditEntryReply_"];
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
    count_licences: {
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
                    "application/json": components["schemas"]["LicenceCounts"];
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
    search_licences: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string;
                type?: components["schemas"]["LicenceType"] | null;
                status?: components["schemas"]["LicenceFilter"] | null;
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
                    "application/json": components["schemas"]["Page_LicenceSummary_"];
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
    issue_licence: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LicenceBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LicenceDetail"];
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
    get_licence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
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
                    "application/json": components["schemas"]["LicenceDetail"];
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
    renew_licence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RenewalBody"];
            };
        };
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
    suspend_licence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonBody"];
            };
        };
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
    reinstate_licence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonBody"];
            };
        };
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
    set_symbols: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SymbolsBody"];
            };
        };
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
    associate_licences: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssociationBody"];
            };
        };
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
    end_association: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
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
    add_vessel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                licence_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VesselBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VesselReply"];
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
    update_vessel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                vessel_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VesselBody"];
            };
        };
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
    remove_vessel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                vessel_id: string;
            };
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
    export_submissions: {
        parameters: {
            query?: {
                entityType?: components["schemas"]["EntityType"] | null;
                kind?: components["schemas"]["NoticeKind"] | null;
                state?: components["schemas"]["SubmissionState"] | null;
                flag?: components["schemas"]["Flag"] | "any" | null;
                fishery?: string | null;
                /** @description A Brisbane date. */
                receivedFrom?: string | null;
                /** @description Inclusive. */
                receivedTo?: string | null;
                /** @description A boat's name or mark, a licence number, a fisher or a receipt number. */
                search?: string;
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
                    "text/csv": string;
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    export_quota_balances: {
        parameters: {
            query?: {
                allSeasons?: boolean;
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
                    "text/csv": string;
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    get_import_template: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: components["schemas"]["ImportKind"];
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
                    "text/csv": string;
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    preview_import: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: components["schemas"]["ImportKind"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_preview_import"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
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
    import_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: components["schemas"]["ImportKind"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_import_file"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportReport"];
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
    list_inbox_submissions: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                entityType?: components["schemas"]["EntityType"] | null;
                kind?: components["schemas"]["NoticeKind"] | null;
                state?: components["schemas"]["SubmissionState"] | null;
                flag?: components["schemas"]["Flag"] | "any" | null;
                fishery?: string | null;
                /** @description A Brisbane date. */
                receivedFrom?: string | null;
                /** @description Inclusive. */
                receivedTo?: string | null;
                /** @description A boat's name or mark, a licence number, a fisher or a receipt number. */
                search?: string;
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
    get_inbox_counts: {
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
                    "application/json": components["schemas"]["InboxCounts"];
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
    acknowledge_submissions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkAcknowledgementBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkAcknowledgementReply"];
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
    list_category_seasons: {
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
                    "application/json": components["schemas"]["Page_CategorySeasons_"];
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
    allocate_quota: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AllocationBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuotaUnitReply"];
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
    adjust_allocation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                unit_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AdjustmentBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuotaUnitReply"];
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
    search_receivers: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string;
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
                    "application/json": components["schemas"]["Page_RegisteredReceiver_"];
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
    update_receiver: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReceiverBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegisteredReceiver"];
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
    add_receiver: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReceiverBody"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegisteredReceiver"];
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
    list_users: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
                search?: string;
                role?: components["schemas"]["Role"] | null;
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
    get_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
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
                    "application/json": components["schemas"]["UserDetail"];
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
    update_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserDetailsBody"];
            };
        };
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
    resend_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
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
    sign_user_out: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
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
    deactivate_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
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
    reactivate_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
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
    list_tep_species: {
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
                    "application/json": components["schemas"]["Page_TepSpeciesReply_"];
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
    get_tep_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photo_id: string;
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
                    "image/jpeg": string;
                };
            };
            /** @description A refusal, with its reason */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    upload_tep_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                species_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_upload_tep_photo"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TepSpeciesReply"];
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
    remove_tep_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                species_id: string;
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
                    "application/json": components["schemas"]["TepSpeciesReply"];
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
    create_pings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PingBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PingBatchReply"];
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
    get_tracker: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                vesselId: string;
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
                    "application/json": components["schemas"]["TrackerReply"];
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
    get_tracker_board: {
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
                    "application/json": components["schemas"]["TrackerBoard"];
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
