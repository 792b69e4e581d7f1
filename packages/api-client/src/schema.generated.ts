// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/v1/properties/{propertyId}/kiosk": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Pair Kiosk */
        put: operations["pairKiosk"];
        post?: never;
        /** Unpair Kiosk */
        delete: operations["unpairKiosk"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/kiosk/pair-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Pair Code */
        post: operations["createPairCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/kiosk/token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Claim Device Token */
        post: operations["claimDeviceToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/kiosk/heartbeat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Heartbeat */
        post: operations["sendHeartbeat"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Guide */
        get: operations["getGuide"];
        put?: never;
        post?: never;
        /**
         * Delete Property
         * @description Idempotency keys are deleted with the property, so a replay is answered with 404.
         */
        delete: operations["deleteProperty"];
        options?: never;
        head?: never;
        /** Update Property */
        patch: operations["updateProperty"];
        trace?: never;
    };
    "/v1/kiosk/guide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Kiosk Guide
         * @description The ETag covers more than the version number, which a restored backup can reuse.
         */
        get: operations["getKioskGuide"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/kiosk/guide/delta": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Get Kiosk Guide Delta
         * @description Changes nothing. Its ETag is that of `GET /v1/kiosk/guide`.
         */
        post: operations["getKioskGuideDelta"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream Host Changes
         * @description Server-sent events: one on connect, then one per change of content or kiosk status.
         */
        get: operations["streamHostChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/kiosk/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream Kiosk Changes
         * @description Server-sent events: one on connect, then one per change of `contentVersion`.
         */
        get: operations["streamKioskChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/sections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Section */
        post: operations["createSection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/sections/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder Sections */
        put: operations["reorderSections"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/sections/{sectionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Section */
        delete: operations["deleteSection"];
        options?: never;
        head?: never;
        /** Update Section */
        patch: operations["updateSection"];
        trace?: never;
    };
    "/v1/properties": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Properties */
        get: operations["listProperties"];
        put?: never;
        /** Create Property */
        post: operations["createProperty"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sign-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset
         * @description The account is looked up after the response, so an unknown address is answered the same.
         */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/password-reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Password Reset */
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Delete Account */
        post: operations["deleteAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/translations/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Retry Translations
         * @description Queue failed translations again.
         */
        post: operations["retryTranslations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/translations/{entityId}/{lang}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set Manual Translation
         * @description Store a text that automatic translation never overwrites.
         */
        put: operations["setManualTranslation"];
        post?: never;
        /**
         * Reset Translation
         * @description Discard the entry's text and translate the source again.
         */
        delete: operations["resetTranslation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search Cities */
        get: operations["searchCities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/place-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Places
         * @description Places within 20 km of the property come first.
         */
        get: operations["searchPlaces"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/place-details": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Place Details */
        get: operations["getPlaceDetails"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/place-photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Place Photo */
        get: operations["getPlacePhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/kiosk/place-photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Kiosk Place Photo */
        get: operations["getKioskPlacePhoto"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Place */
        post: operations["createPlace"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/places/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder Places */
        put: operations["reorderPlaces"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/places/{placeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Place */
        delete: operations["deletePlace"];
        options?: never;
        head?: never;
        /** Update Place */
        patch: operations["updatePlace"];
        trace?: never;
    };
    "/v1/properties/{propertyId}/places/{placeId}/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Refresh Place
         * @description Fetch the details again. The note, category, order, photo and the host's edits stay.
         */
        post: operations["refreshPlace"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Photo */
        post: operations["createPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Photo */
        delete: operations["deletePhoto"];
        options?: never;
        head?: never;
        /**
         * Update Photo
         * @description Giving a photo the role `welcome` moves the previous welcome photo to the slideshow.
         */
        patch: operations["updatePhoto"];
        trace?: never;
    };
    "/v1/properties/{propertyId}/photos/{photoId}/image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Photo Image */
        get: operations["getPhotoImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/photos/{photoId}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Photo Thumbnail */
        get: operations["getPhotoThumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/kiosk/photos/{photoId}/image": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Kiosk Photo Image */
        get: operations["getKioskPhotoImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/kiosk/photos/{photoId}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Kiosk Photo Thumbnail */
        get: operations["getKioskPhotoThumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/occasions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Occasion */
        post: operations["createOccasion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/properties/{propertyId}/occasions/{occasionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Occasion */
        delete: operations["deleteOccasion"];
        options?: never;
        head?: never;
        /** Update Occasion */
        patch: operations["updateOccasion"];
        trace?: never;
    };
    "/v1/properties/{propertyId}/copy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Copy Content
         * @description Copy sections and places, with their manual translations, from another of the host's
         *     properties. Wi-Fi credentials and uploaded photos are not copied.
         *
         *     Without `replaceExisting`, the answer is `copy_would_replace` if this property has text in a
         *     chosen built-in section, a custom section of the same title, or one of the chosen places.
         *
         *     If the source languages differ, each item's translation becomes its source text here. The
         *     answer is `copy_translation_unavailable` if that translation is missing, outdated or too long.
         */
        post: operations["copyContent"];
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
         * Get Health
         * @description Answers 200 when the database does, and 503 otherwise.
         */
        get: operations["getHealth"];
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
        /** AccountDeletionRequest */
        AccountDeletionRequest: {
            /** Password */
            password: string;
        };
        /** CitySuggestion */
        CitySuggestion: {
            /** Name */
            name: string;
            /** Region */
            region: string | null;
            /** Country */
            country: string | null;
            /** Countrycode */
            countryCode: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** CopyRequest */
        CopyRequest: {
            /**
             * Sourcepropertyid
             * Format: uuid
             */
            sourcePropertyId: string;
            /** Sectionids */
            sectionIds?: string[];
            /** Placeids */
            placeIds?: string[];
            /**
             * Replaceexisting
             * @default false
             */
            replaceExisting?: boolean;
        };
        /** DeltaEntry[Occasion] */
        DeltaEntry_Occasion_: {
            /** Revision */
            revision: string;
            item: components["schemas"]["Occasion"] | null;
        };
        /** DeltaEntry[Photo] */
        DeltaEntry_Photo_: {
            /** Revision */
            revision: string;
            item: components["schemas"]["Photo"] | null;
        };
        /** DeltaEntry[Place] */
        DeltaEntry_Place_: {
            /** Revision */
            revision: string;
            item: components["schemas"]["Place"] | null;
        };
        /** DeltaEntry[Section] */
        DeltaEntry_Section_: {
            /** Revision */
            revision: string;
            item: components["schemas"]["Section"] | null;
        };
        /** DeviceToken */
        DeviceToken: {
            /** Devicetoken */
            deviceToken: string;
        };
        /** DeviceTokenRequest */
        DeviceTokenRequest: {
            /** Pairingsecret */
            pairingSecret: string;
        };
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "bad_request" | "built_in_section" | "copy_translation_unavailable" | "copy_would_replace" | "duplicate_id" | "duplicate_place" | "email_taken" | "internal_error" | "invalid_credentials" | "invalid_reset_code" | "invalid_token" | "method_not_allowed" | "not_found" | "occasion_limit_reached" | "pair_code_expired" | "pair_code_not_found" | "photo_invalid" | "photo_limit_reached" | "photo_too_large" | "place_limit_reached" | "place_not_found" | "place_provider_unavailable" | "property_limit_reached" | "rate_limited" | "request_too_large" | "section_limit_reached" | "service_unavailable" | "validation_failed";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /** Fielderrors */
            fieldErrors: components["schemas"]["FieldError"][];
        };
        /**
         * FieldError
         * @description `field` is the camelCase path of a request field, such as `title` or `items.3`.
         */
        FieldError: {
            /** Field */
            field: string;
            code: components["schemas"]["FieldErrorCode"];
        };
        /**
         * FieldErrorCode
         * @enum {string}
         */
        FieldErrorCode: "email_taken" | "end_before_start" | "invalid" | "invalid_characters" | "invalid_credentials" | "invalid_email" | "invalid_reset_code" | "not_allowed" | "out_of_range" | "photo_not_found" | "required" | "too_long" | "too_many_items" | "too_short";
        /** Health */
        Health: {
            /**
             * Status
             * @default ok
             * @constant
             */
            status: "ok";
        };
        /**
         * HeartbeatRequest
         * @description `appliedVersion` is 0 until the kiosk has rendered a guide.
         */
        HeartbeatRequest: {
            /** Appliedversion */
            appliedVersion: number;
        };
        /** HeartbeatResponse */
        HeartbeatResponse: {
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
            /** Contentversion */
            contentVersion: number;
        };
        /** Host */
        Host: {
            /**
             * Uid
             * Format: uuid
             */
            uid: string;
            /** Email */
            email: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** HostChangeEvent */
        HostChangeEvent: {
            /** Contentversion */
            contentVersion: number;
            kiosk: components["schemas"]["KioskStatus"] | null;
        };
        /**
         * HostGuide
         * @description One snapshot of a property, without image bytes.
         */
        HostGuide: {
            property: components["schemas"]["Property"];
            kiosk: components["schemas"]["KioskStatus"] | null;
            /** Sections */
            sections: components["schemas"]["Section"][];
            /** Places */
            places: components["schemas"]["Place"][];
            /** Photos */
            photos: components["schemas"]["Photo"][];
            /** Occasions */
            occasions: components["schemas"]["Occasion"][];
        };
        /** KioskChangeEvent */
        KioskChangeEvent: {
            /** Contentversion */
            contentVersion: number;
        };
        /**
         * KioskGuide
         * @description The guide without hidden sections, unused photos, ended occasions and account data.
         */
        KioskGuide: {
            property: components["schemas"]["KioskProperty"];
            /** Sections */
            sections: components["schemas"]["Section"][];
            /** Places */
            places: components["schemas"]["Place"][];
            /** Photos */
            photos: components["schemas"]["Photo"][];
            /** Occasions */
            occasions: components["schemas"]["Occasion"][];
        };
        /**
         * KioskGuideDelta
         * @description A `KioskGuide` with one entry in place of each item, in the same order.
         */
        KioskGuideDelta: {
            property: components["schemas"]["KioskProperty"];
            /** Sections */
            sections: components["schemas"]["DeltaEntry_Section_"][];
            /** Places */
            places: components["schemas"]["DeltaEntry_Place_"][];
            /** Photos */
            photos: components["schemas"]["DeltaEntry_Photo_"][];
            /** Occasions */
            occasions: components["schemas"]["DeltaEntry_Occasion_"][];
        };
        /**
         * KioskGuideDeltaRequest
         * @description What the kiosk has from its last delta. Without revisions, it receives every item.
         */
        KioskGuideDeltaRequest: {
            /** Knownrevisions */
            knownRevisions: string[];
            /** Knownetag */
            knownEtag?: string | null;
        };
        /** KioskProperty */
        KioskProperty: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** City */
            city: string;
            /** Country */
            country: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Timezone */
            timeZone: string;
            sourceLang: components["schemas"]["Language"];
            /** Coverphotoid */
            coverPhotoId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Contentversion */
            contentVersion: number;
        };
        /** KioskStatus */
        KioskStatus: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Devicename */
            deviceName: string;
            /**
             * Lastseenat
             * Format: date-time
             */
            lastSeenAt: string;
            /** Appliedversion */
            appliedVersion: number;
            /** Isonline */
            isOnline: boolean;
            /** Issynced */
            isSynced: boolean;
            /** Lastsyncedat */
            lastSyncedAt: string | null;
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "de" | "fr" | "es" | "it" | "nl" | "pt";
        /** Occasion */
        Occasion: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            type: components["schemas"]["OccasionType"];
            /** Title */
            title: string;
            /** Message */
            message: string;
            /** Photoid */
            photoId: string | null;
            /**
             * Startat
             * Format: date-time
             */
            startAt: string;
            /**
             * Endat
             * Format: date-time
             */
            endAt: string;
            /** Translations */
            translations: {
                [key: string]: components["schemas"]["Translation"];
            };
        };
        /** OccasionCreate */
        OccasionCreate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            type: components["schemas"]["OccasionType"];
            /** Title */
            title: string;
            /**
             * Message
             * @default
             */
            message?: string;
            /** Photoid */
            photoId?: string | null;
            /**
             * Startat
             * Format: date-time
             */
            startAt: string;
            /**
             * Endat
             * Format: date-time
             */
            endAt: string;
        };
        /**
         * OccasionType
         * @enum {string}
         */
        OccasionType: "birthday" | "anniversary" | "other";
        /** OccasionUpdate */
        OccasionUpdate: {
            type?: components["schemas"]["OccasionType"];
            /** Title */
            title?: string;
            /** Message */
            message?: string;
            /** Photoid */
            photoId?: string | null;
            /**
             * Startat
             * Format: date-time
             */
            startAt?: string;
            /**
             * Endat
             * Format: date-time
             */
            endAt?: string;
        };
        /**
         * OrderUpdate
         * @description Unknown ids are ignored. Items that are not listed go last, in their current order.
         */
        OrderUpdate: {
            /** Orderedids */
            orderedIds: string[];
        };
        /** PairCode */
        PairCode: {
            /** Paircode */
            pairCode: string;
            /**
             * Paircodeexpiresat
             * Format: date-time
             */
            pairCodeExpiresAt: string;
            /** Pairingsecret */
            pairingSecret: string;
        };
        /** PairCodeCreate */
        PairCodeCreate: {
            /** Devicename */
            deviceName: string;
        };
        /**
         * PairRequest
         * @description Case, spaces and hyphens in `pairCode` are ignored.
         */
        PairRequest: {
            /** Paircode */
            pairCode: string;
        };
        /** PasswordResetConfirmation */
        PasswordResetConfirmation: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /** Password */
            password: string;
        };
        /** PasswordResetRequest */
        PasswordResetRequest: {
            /** Email */
            email: string;
        };
        /** Photo */
        Photo: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            /** Caption */
            caption: string;
            role: components["schemas"]["PhotoRole"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Translations */
            translations: {
                [key: string]: components["schemas"]["Translation"];
            };
        };
        /**
         * PhotoCreate
         * @description The fields of a multipart form. `data` is a JPEG in base64.
         */
        PhotoCreate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Data */
            data: string;
            /**
             * Caption
             * @default
             */
            caption?: string;
            /** @default none */
            role?: components["schemas"]["PhotoRole"];
        };
        /**
         * PhotoRole
         * @enum {string}
         */
        PhotoRole: "welcome" | "slideshow" | "none";
        /** PhotoUpdate */
        PhotoUpdate: {
            /** Caption */
            caption?: string;
            role?: components["schemas"]["PhotoRole"];
        };
        /**
         * Place
         * @description `providerPlaceId` and `fetchedAt` are null for a place that the host added by hand.
         */
        Place: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            /** Providerplaceid */
            providerPlaceId: string | null;
            /** Name */
            name: string;
            category: components["schemas"]["PlaceCategory"];
            /** Address */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Rating */
            rating: number | null;
            /** Ratingcount */
            ratingCount: number | null;
            /** Hours */
            hours: string[];
            /** Photorefs */
            photoRefs: string[];
            /** Reviews */
            reviews: components["schemas"]["Review"][];
            /** Attribution */
            attribution: string | null;
            /** Hostnote */
            hostNote: string;
            /** Photoid */
            photoId: string | null;
            /** Order */
            order: number;
            /** Fetchedat */
            fetchedAt: string | null;
            /** Translations */
            translations: {
                [key: string]: components["schemas"]["Translation"];
            };
        };
        /**
         * PlaceCategory
         * @enum {string}
         */
        PlaceCategory: "restaurant" | "hidden_gem" | "park" | "attraction" | "other";
        /**
         * PlaceCreate
         * @description Carries the details that the client fetched, so that adding a place needs no provider.
         *
         *     `fetchedLocation` has the provider's own values, and a refresh keeps each field that differs
         *     from it. Without it, `name`, `address`, `lat` and `lng` count as the provider's.
         */
        PlaceCreate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Providerplaceid */
            providerPlaceId?: string | null;
            /** Name */
            name: string;
            category: components["schemas"]["PlaceCategory"];
            /**
             * Address
             * @default
             */
            address?: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Rating */
            rating?: number | null;
            /** Ratingcount */
            ratingCount?: number | null;
            /** Hours */
            hours?: string[];
            /** Photorefs */
            photoRefs?: string[];
            /** Reviews */
            reviews?: components["schemas"]["Review"][];
            /** Attribution */
            attribution?: string | null;
            /**
             * Hostnote
             * @default
             */
            hostNote?: string;
            /** Photoid */
            photoId?: string | null;
            fetchedLocation?: components["schemas"]["PlaceLocation"] | null;
        };
        /**
         * PlaceDetails
         * @description Each `hours` string is one rule in OpenStreetMap `opening_hours` syntax.
         */
        PlaceDetails: {
            /** Providerplaceid */
            providerPlaceId: string;
            /** Name */
            name: string;
            /** Address */
            address: string;
            category: components["schemas"]["PlaceCategory"];
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Attribution */
            attribution: string | null;
            /** Rating */
            rating: number | null;
            /** Ratingcount */
            ratingCount: number | null;
            /** Hours */
            hours: string[];
            /** Photorefs */
            photoRefs: string[];
            /** Reviews */
            reviews: components["schemas"]["Review"][];
        };
        /** PlaceLocation */
        PlaceLocation: {
            /** Name */
            name: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /**
         * PlacePhotoSize
         * @enum {string}
         */
        PlacePhotoSize: "thumbnail" | "full";
        /** PlaceSuggestion */
        PlaceSuggestion: {
            /** Providerplaceid */
            providerPlaceId: string;
            /** Name */
            name: string;
            /** Address */
            address: string;
            category: components["schemas"]["PlaceCategory"];
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Attribution */
            attribution: string | null;
        };
        /** PlaceUpdate */
        PlaceUpdate: {
            /** Name */
            name?: string;
            category?: components["schemas"]["PlaceCategory"];
            /** Address */
            address?: string;
            /** Lat */
            lat?: number;
            /** Lng */
            lng?: number;
            /** Hostnote */
            hostNote?: string;
            /** Photoid */
            photoId?: string | null;
        };
        /** Property */
        Property: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** City */
            city: string;
            /** Country */
            country: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Timezone */
            timeZone: string;
            sourceLang: components["schemas"]["Language"];
            /** Coverphotoid */
            coverPhotoId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Contentversion */
            contentVersion: number;
            /**
             * Owneruid
             * Format: uuid
             */
            ownerUid: string;
        };
        /** PropertyCreate */
        PropertyCreate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** City */
            city: string;
            /** Country */
            country?: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Timezone */
            timeZone: string;
            sourceLang: components["schemas"]["Language"];
        };
        /** PropertySummary */
        PropertySummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** City */
            city: string;
            /** Country */
            country: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Timezone */
            timeZone: string;
            sourceLang: components["schemas"]["Language"];
            /** Coverphotoid */
            coverPhotoId: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Contentversion */
            contentVersion: number;
            /**
             * Owneruid
             * Format: uuid
             */
            ownerUid: string;
            kiosk: components["schemas"]["KioskStatus"] | null;
        };
        /** PropertyUpdate */
        PropertyUpdate: {
            /** Name */
            name?: string;
            /** City */
            city?: string;
            /** Country */
            country?: string | null;
            /** Lat */
            lat?: number;
            /** Lng */
            lng?: number;
            /** Timezone */
            timeZone?: string;
            sourceLang?: components["schemas"]["Language"];
            /** Coverphotoid */
            coverPhotoId?: string | null;
        };
        /** Review */
        Review: {
            /** Author */
            author: string;
            /** Rating */
            rating: number;
            /** Text */
            text: string;
            /**
             * Time
             * Format: date-time
             */
            time: string;
        };
        /**
         * Section
         * @description An empty `title` stands for the label of the section's kind in the guest's language.
         */
        Section: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            kind: components["schemas"]["SectionKind"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Items */
            items: string[];
            /** Wifissid */
            wifiSsid: string;
            /** Wifipassword */
            wifiPassword: string;
            /** Showqr */
            showQr: boolean;
            /** Visible */
            visible: boolean;
            /** Order */
            order: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Translations */
            translations: {
                [key: string]: components["schemas"]["Translation"];
            };
        };
        /**
         * SectionCreate
         * @description A custom section. The other kinds are created with the property.
         */
        SectionCreate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Kind
             * @default custom
             * @constant
             */
            kind?: "custom";
            /** Title */
            title: string;
            /**
             * Body
             * @default
             */
            body?: string;
            /**
             * Visible
             * @default true
             */
            visible?: boolean;
        };
        /**
         * SectionKind
         * @enum {string}
         */
        SectionKind: "welcome" | "wifi" | "checkout" | "rules" | "custom";
        /**
         * SectionUpdate
         * @description `items` is for the rules section; `wifiSsid`, `wifiPassword` and `showQr` are for Wi-Fi.
         */
        SectionUpdate: {
            /** Title */
            title?: string;
            /** Body */
            body?: string;
            /** Items */
            items?: string[];
            /** Wifissid */
            wifiSsid?: string;
            /** Wifipassword */
            wifiPassword?: string;
            /** Showqr */
            showQr?: boolean;
            /** Visible */
            visible?: boolean;
        };
        /** Session */
        Session: {
            /** Token */
            token: string;
            host: components["schemas"]["Host"];
        };
        /** SignInRequest */
        SignInRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** SignUpRequest */
        SignUpRequest: {
            /** Email */
            email: string;
            /** Password */
            password: string;
        };
        /** Translation */
        Translation: {
            state: components["schemas"]["TranslationState"];
            /** Title */
            title: string;
            /** Body */
            body: string;
            /** Items */
            items: string[];
            /** Issourcechanged */
            isSourceChanged: boolean;
            /** Hasoutdatedvalues */
            hasOutdatedValues: boolean;
        };
        /**
         * TranslationRetry
         * @description Without a filter, every failed translation of the property is retried.
         */
        TranslationRetry: {
            /** Entityid */
            entityId?: string | null;
            lang?: components["schemas"]["Language"] | null;
        };
        /**
         * TranslationState
         * @enum {string}
         */
        TranslationState: "pending" | "done" | "failed" | "manual";
        /** TranslationText */
        TranslationText: {
            /**
             * Title
             * @default
             */
            title?: string;
            /**
             * Body
             * @default
             */
            body?: string;
            /** Items */
            items?: string[];
        };
        /**
         * TranslationUpdate
         * @description A manual translation. `source` is the text that the host was translating.
         */
        TranslationUpdate: {
            /**
             * Title
             * @default
             */
            title?: string;
            /**
             * Body
             * @default
             */
            body?: string;
            /** Items */
            items?: string[];
            source?: components["schemas"]["TranslationText"] | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type AccountDeletionRequest = components['schemas']['AccountDeletionRequest'];
export type CitySuggestion = components['schemas']['CitySuggestion'];
export type CopyRequest = components['schemas']['CopyRequest'];
export type DeltaEntryOccasion = components['schemas']['DeltaEntry_Occasion_'];
export type DeltaEntryPhoto = components['schemas']['DeltaEntry_Photo_'];
export type DeltaEntryPlace = components['schemas']['DeltaEntry_Place_'];
export type DeltaEntrySection = components['schemas']['DeltaEntry_Section_'];
export type DeviceToken = components['schemas']['DeviceToken'];
export type DeviceTokenRequest = components['schemas']['DeviceTokenRequest'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type FieldError = components['schemas']['FieldError'];
export type FieldErrorCode = components['schemas']['FieldErrorCode'];
export type Health = components['schemas']['Health'];
export type HeartbeatRequest = components['schemas']['HeartbeatRequest'];
export type HeartbeatResponse = components['schemas']['HeartbeatResponse'];
export type Host = components['schemas']['Host'];
export type HostChangeEvent = components['schemas']['HostChangeEvent'];
export type HostGuide = components['schemas']['HostGuide'];
export type KioskChangeEvent = components['schemas']['KioskChangeEvent'];
export type KioskGuide = components['schemas']['KioskGuide'];
export type KioskGuideDelta = components['schemas']['KioskGuideDelta'];
export type KioskGuideDeltaRequest = components['schemas']['KioskGuideDeltaRequest'];
export type KioskProperty = components['schemas']['KioskProperty'];
export type KioskStatus = components['schemas']['KioskStatus'];
export type Language = components['schemas']['Language'];
export type Occasion = components['schemas']['Occasion'];
export type OccasionCreate = components['schemas']['OccasionCreate'];
export type OccasionType = components['schemas']['OccasionType'];
export type OccasionUpdate = components['schemas']['OccasionUpdate'];
export type OrderUpdate = components['schemas']['OrderUpdate'];
export type PairCode = components['schemas']['PairCode'];
export type PairCodeCreate = components['schemas']['PairCodeCreate'];
export type PairRequest = components['schemas']['PairRequest'];
export type PasswordResetConfirmation = components['schemas']['PasswordResetConfirmation'];
export type PasswordResetRequest = components['schemas']['PasswordResetRequest'];
export type Photo = components['schemas']['Photo'];
export type PhotoCreate = components['schemas']['PhotoCreate'];
export type PhotoRole = components['schemas']['PhotoRole'];
export type PhotoUpdate = components['schemas']['PhotoUpdate'];
export type Place = components['schemas']['Place'];
export type PlaceCategory = components['schemas']['PlaceCategory'];
export type PlaceCreate = components['schemas']['PlaceCreate'];
export type PlaceDetails = components['schemas']['PlaceDetails'];
export type PlaceLocation = components['schemas']['PlaceLocation'];
export type PlacePhotoSize = components['schemas']['PlacePhotoSize'];
export type PlaceSuggestion = components['schemas']['PlaceSuggestion'];
export type PlaceUpdate = components['schemas']['PlaceUpdate'];
export type Property = components['schemas']['Property'];
export type PropertyCreate = components['schemas']['PropertyCreate'];
export type PropertySummary = components['schemas']['PropertySummary'];
export type PropertyUpdate = components['schemas']['PropertyUpdate'];
export type Review = components['schemas']['Review'];
export type Section = components['schemas']['Section'];
export type SectionCreate = components['schemas']['SectionCreate'];
export type SectionKind = components['schemas']['SectionKind'];
export type SectionUpdate = components['schemas']['SectionUpdate'];
export type Session = components['schemas']['Session'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SignUpRequest = components['schemas']['SignUpRequest'];
export type Translation = components['schemas']['Translation'];
export type TranslationRetry = components['schemas']['TranslationRetry'];
export type TranslationState = components['schemas']['TranslationState'];
export type TranslationText = components['schemas']['TranslationText'];
export type TranslationUpdate = components['schemas']['TranslationUpdate'];
export type $defs = Record<string, never>;
export interface operations {
    pairKiosk: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unpairKiosk: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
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
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPairCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairCodeCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairCode"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    claimDeviceToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceToken"];
                };
            };
            /** @description No host has entered the code yet */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendHeartbeat: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HeartbeatRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HeartbeatResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getGuide: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                propertyId: string;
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
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteProperty: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateProperty: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PropertyUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getKioskGuide: {
        parameters: {
            query?: never;
            header?: {
                "If-None-Match"?: string;
            };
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
                    "application/json": components["schemas"]["KioskGuide"];
                };
            };
            /** @description If-None-Match is current */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getKioskGuideDelta: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["KioskGuideDeltaRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KioskGuideDelta"];
                };
            };
            /** @description knownEtag is current */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    streamHostChanges: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                propertyId: string;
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
                    "text/event-stream": components["schemas"]["HostChangeEvent"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    streamKioskChanges: {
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
                    "text/event-stream": components["schemas"]["KioskChangeEvent"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createSection: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SectionCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reorderSections: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteSection: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                sectionId: string;
                propertyId: string;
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
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateSection: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                sectionId: string;
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SectionUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listProperties: {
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
                    "application/json": components["schemas"]["PropertySummary"][];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createProperty: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PropertyCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: {
                "Accept-Language"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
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
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Host"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountDeletionRequest"];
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    retryTranslations: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TranslationRetry"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    setManualTranslation: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                entityId: string;
                lang: components["schemas"]["Language"];
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TranslationUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    resetTranslation: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                entityId: string;
                lang: components["schemas"]["Language"];
                propertyId: string;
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
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    searchCities: {
        parameters: {
            query: {
                query: string;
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
                    "application/json": components["schemas"]["CitySuggestion"][];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    searchPlaces: {
        parameters: {
            query: {
                query: string;
            };
            header?: never;
            path: {
                propertyId: string;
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
                    "application/json": components["schemas"]["PlaceSuggestion"][];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPlaceDetails: {
        parameters: {
            query: {
                providerPlaceId: string;
                name: string;
                lat: number;
                lng: number;
            };
            header?: never;
            path: {
                propertyId: string;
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
                    "application/json": components["schemas"]["PlaceDetails"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPlacePhoto: {
        parameters: {
            query: {
                photoRef: string;
                size?: components["schemas"]["PlacePhotoSize"];
            };
            header?: never;
            path: {
                propertyId: string;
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getKioskPlacePhoto: {
        parameters: {
            query: {
                photoRef: string;
                size?: components["schemas"]["PlacePhotoSize"];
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
                    "image/jpeg": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPlace: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlaceCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reorderPlaces: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deletePlace: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                placeId: string;
                propertyId: string;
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
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePlace: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                placeId: string;
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlaceUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refreshPlace: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                placeId: string;
                propertyId: string;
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
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createPhoto: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deletePhoto: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                photoId: string;
                propertyId: string;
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
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updatePhoto: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                photoId: string;
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhotoUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPhotoImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: string;
                propertyId: string;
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPhotoThumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: string;
                propertyId: string;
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getKioskPhotoImage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: string;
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getKioskPhotoThumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                photoId: string;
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createOccasion: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OccasionCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteOccasion: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                occasionId: string;
                propertyId: string;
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
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateOccasion: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                occasionId: string;
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OccasionUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    copyContent: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string | null;
            };
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CopyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostGuide"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHealth: {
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
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
