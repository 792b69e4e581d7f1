// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const LANGUAGES = [
  "en",
  "de",
  "fr",
  "es",
  "it",
  "nl",
  "pt"
] as const;

export const LIMITS = {
  "pairCodeLength": 6,
  "resetCodeLength": 8,
  "maxSearchQueryLength": 200,
  "maxWifiSsidBytes": 32,
  "maxPhotoBytes": 307200,
  "maxPhotoSidePixels": 1920,
  "maxCustomSectionsPerProperty": 50,
  "maxPlacesPerProperty": 200,
  "maxOccasionsPerProperty": 200,
  "maxPhotosPerProperty": 40,
  "maxPropertiesPerHost": 200,
  "maxRequestBodyBytes": 1048576
} as const;

export const FIELD_LIMITS = {
  "AccountDeletionRequest": {
    "password": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "CopyRequest": {
    "sectionIds": {
      "maxItems": 1000
    },
    "placeIds": {
      "maxItems": 1000
    }
  },
  "DeviceTokenRequest": {
    "pairingSecret": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "KioskGuideDeltaRequest": {
    "knownRevisions": {
      "maxItems": 1000,
      "itemMaxLength": 16
    },
    "knownEtag": {
      "maxLength": 200
    }
  },
  "OccasionCreate": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "message": {
      "maxLength": 1000
    }
  },
  "OccasionUpdate": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "message": {
      "maxLength": 1000
    }
  },
  "OrderUpdate": {
    "orderedIds": {
      "maxItems": 1000
    }
  },
  "PairCodeCreate": {
    "deviceName": {
      "minLength": 1,
      "maxLength": 80
    }
  },
  "PairRequest": {
    "pairCode": {
      "minLength": 1,
      "maxLength": 32
    }
  },
  "PasswordResetConfirmation": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    },
    "code": {
      "minLength": 8,
      "maxLength": 8
    },
    "password": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "PasswordResetRequest": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    }
  },
  "PhotoCreate": {
    "data": {
      "minLength": 1
    },
    "caption": {
      "maxLength": 140
    }
  },
  "PhotoUpdate": {
    "caption": {
      "maxLength": 140
    }
  },
  "PlaceCreate": {
    "providerPlaceId": {
      "minLength": 1,
      "maxLength": 200
    },
    "name": {
      "minLength": 1,
      "maxLength": 200
    },
    "address": {
      "maxLength": 300
    },
    "hours": {
      "maxItems": 20,
      "itemMaxLength": 255
    },
    "photoRefs": {
      "maxItems": 5,
      "itemMaxLength": 500
    },
    "reviews": {
      "maxItems": 5
    },
    "attribution": {
      "maxLength": 200
    },
    "hostNote": {
      "maxLength": 500
    }
  },
  "PlaceLocation": {
    "name": {
      "minLength": 1,
      "maxLength": 200
    },
    "address": {
      "maxLength": 300
    }
  },
  "PlaceUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 200
    },
    "address": {
      "maxLength": 300
    },
    "hostNote": {
      "maxLength": 500
    }
  },
  "PropertyCreate": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "city": {
      "minLength": 1,
      "maxLength": 200
    },
    "country": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "PropertyUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "city": {
      "minLength": 1,
      "maxLength": 200
    },
    "country": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "Review": {
    "author": {
      "maxLength": 100
    },
    "text": {
      "maxLength": 1000
    }
  },
  "SectionCreate": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "body": {
      "maxLength": 4000
    }
  },
  "SectionUpdate": {
    "title": {
      "maxLength": 80
    },
    "body": {
      "maxLength": 4000
    },
    "items": {
      "maxItems": 50,
      "itemMaxLength": 300
    },
    "wifiSsid": {
      "minLength": 1,
      "maxLength": 32
    },
    "wifiPassword": {
      "maxLength": 63
    }
  },
  "SignInRequest": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "SignUpRequest": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "TranslationText": {
    "title": {
      "maxLength": 160
    },
    "body": {
      "maxLength": 8000
    },
    "items": {
      "maxItems": 50,
      "itemMaxLength": 600
    }
  },
  "TranslationUpdate": {
    "title": {
      "maxLength": 160
    },
    "body": {
      "maxLength": 8000
    },
    "items": {
      "maxItems": 50,
      "itemMaxLength": 600
    }
  }
} as const;
