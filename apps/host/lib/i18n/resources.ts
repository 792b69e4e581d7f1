import deAccount from './locales/de/account.json';
import deAuth from './locales/de/auth.json';
import deCommon from './locales/de/common.json';
import deCopy from './locales/de/copy.json';
import deDashboard from './locales/de/dashboard.json';
import deErrors from './locales/de/errors.json';
import deKiosk from './locales/de/kiosk.json';
import deOccasions from './locales/de/occasions.json';
import dePhotos from './locales/de/photos.json';
import dePlaces from './locales/de/places.json';
import dePreview from './locales/de/preview.json';
import deProperties from './locales/de/properties.json';
import deSections from './locales/de/sections.json';
import deStarter from './locales/de/starter.json';
import deSync from './locales/de/sync.json';
import deTranslations from './locales/de/translations.json';
import enAccount from './locales/en/account.json';
import enAuth from './locales/en/auth.json';
import enCommon from './locales/en/common.json';
import enCopy from './locales/en/copy.json';
import enDashboard from './locales/en/dashboard.json';
import enErrors from './locales/en/errors.json';
import enKiosk from './locales/en/kiosk.json';
import enOccasions from './locales/en/occasions.json';
import enPhotos from './locales/en/photos.json';
import enPlaces from './locales/en/places.json';
import enPreview from './locales/en/preview.json';
import enProperties from './locales/en/properties.json';
import enSections from './locales/en/sections.json';
import enStarter from './locales/en/starter.json';
import enSync from './locales/en/sync.json';
import enTranslations from './locales/en/translations.json';
import esAccount from './locales/es/account.json';
import esAuth from './locales/es/auth.json';
import esCommon from './locales/es/common.json';
import esCopy from './locales/es/copy.json';
import esDashboard from './locales/es/dashboard.json';
import esErrors from './locales/es/errors.json';
import esKiosk from './locales/es/kiosk.json';
import esOccasions from './locales/es/occasions.json';
import esPhotos from './locales/es/photos.json';
import esPlaces from './locales/es/places.json';
import esPreview from './locales/es/preview.json';
import esProperties from './locales/es/properties.json';
import esSections from './locales/es/sections.json';
import esStarter from './locales/es/starter.json';
import esSync from './locales/es/sync.json';
import esTranslations from './locales/es/translations.json';
import frAccount from './locales/fr/account.json';
import frAuth from './locales/fr/auth.json';
import frCommon from './locales/fr/common.json';
import frCopy from './locales/fr/copy.json';
import frDashboard from './locales/fr/dashboard.json';
import frErrors from './locales/fr/errors.json';
import frKiosk from './locales/fr/kiosk.json';
import frOccasions from './locales/fr/occasions.json';
import frPhotos from './locales/fr/photos.json';
import frPlaces from './locales/fr/places.json';
import frPreview from './locales/fr/preview.json';
import frProperties from './locales/fr/properties.json';
import frSections from './locales/fr/sections.json';
import frStarter from './locales/fr/starter.json';
import frSync from './locales/fr/sync.json';
import frTranslations from './locales/fr/translations.json';
import itAccount from './locales/it/account.json';
import itAuth from './locales/it/auth.json';
import itCommon from './locales/it/common.json';
import itCopy from './locales/it/copy.json';
import itDashboard from './locales/it/dashboard.json';
import itErrors from './locales/it/errors.json';
import itKiosk from './locales/it/kiosk.json';
import itOccasions from './locales/it/occasions.json';
import itPhotos from './locales/it/photos.json';
import itPlaces from './locales/it/places.json';
import itPreview from './locales/it/preview.json';
import itProperties from './locales/it/properties.json';
import itSections from './locales/it/sections.json';
import itStarter from './locales/it/starter.json';
import itSync from './locales/it/sync.json';
import itTranslations from './locales/it/translations.json';
import nlAccount from './locales/nl/account.json';
import nlAuth from './locales/nl/auth.json';
import nlCommon from './locales/nl/common.json';
import nlCopy from './locales/nl/copy.json';
import nlDashboard from './locales/nl/dashboard.json';
import nlErrors from './locales/nl/errors.json';
import nlKiosk from './locales/nl/kiosk.json';
import nlOccasions from './locales/nl/occasions.json';
import nlPhotos from './locales/nl/photos.json';
import nlPlaces from './locales/nl/places.json';
import nlPreview from './locales/nl/preview.json';
import nlProperties from './locales/nl/properties.json';
import nlSections from './locales/nl/sections.json';
import nlStarter from './locales/nl/starter.json';
import nlSync from './locales/nl/sync.json';
import nlTranslations from './locales/nl/translations.json';
import ptAccount from './locales/pt/account.json';
import ptAuth from './locales/pt/auth.json';
import ptCommon from './locales/pt/common.json';
import ptCopy from './locales/pt/copy.json';
import ptDashboard from './locales/pt/dashboard.json';
import ptErrors from './locales/pt/errors.json';
import ptKiosk from './locales/pt/kiosk.json';
import ptOccasions from './locales/pt/occasions.json';
import ptPhotos from './locales/pt/photos.json';
import ptPlaces from './locales/pt/places.json';
import ptPreview from './locales/pt/preview.json';
import ptProperties from './locales/pt/properties.json';
import ptSections from './locales/pt/sections.json';
import ptStarter from './locales/pt/starter.json';
import ptSync from './locales/pt/sync.json';
import ptTranslations from './locales/pt/translations.json';

/** Interface text by language and namespace. Each feature has its own namespace. */
export const resources = {
  en: {
    account: enAccount,
    auth: enAuth,
    common: enCommon,
    copy: enCopy,
    dashboard: enDashboard,
    errors: enErrors,
    kiosk: enKiosk,
    occasions: enOccasions,
    photos: enPhotos,
    places: enPlaces,
    preview: enPreview,
    properties: enProperties,
    sections: enSections,
    starter: enStarter,
    sync: enSync,
    translations: enTranslations,
  },
  de: {
    account: deAccount,
    auth: deAuth,
    common: deCommon,
    copy: deCopy,
    dashboard: deDashboard,
    errors: deErrors,
    kiosk: deKiosk,
    occasions: deOccasions,
    photos: dePhotos,
    places: dePlaces,
    preview: dePreview,
    properties: deProperties,
    sections: deSections,
    starter: deStarter,
    sync: deSync,
    translations: deTranslations,
  },
  fr: {
    account: frAccount,
    auth: frAuth,
    common: frCommon,
    copy: frCopy,
    dashboard: frDashboard,
    errors: frErrors,
    kiosk: frKiosk,
    occasions: frOccasions,
    photos: frPhotos,
    places: frPlaces,
    preview: frPreview,
    properties: frProperties,
    sections: frSections,
    starter: frStarter,
    sync: frSync,
    translations: frTranslations,
  },
  es: {
    account: esAccount,
    auth: esAuth,
    common: esCommon,
    copy: esCopy,
    dashboard: esDashboard,
    errors: esErrors,
    kiosk: esKiosk,
    occasions: esOccasions,
    photos: esPhotos,
    places: esPlaces,
    preview: esPreview,
    properties: esProperties,
    sections: esSections,
    starter: esStarter,
    sync: esSync,
    translations: esTranslations,
  },
  it: {
    account: itAccount,
    auth: itAuth,
    common: itCommon,
    copy: itCopy,
    dashboard: itDashboard,
    errors: itErrors,
    kiosk: itKiosk,
    occasions: itOccasions,
    photos: itPhotos,
    places: itPlaces,
    preview: itPreview,
    properties: itProperties,
    sections: itSections,
    starter: itStarter,
    sync: itSync,
    translations: itTranslations,
  },
  nl: {
    account: nlAccount,
    auth: nlAuth,
    common: nlCommon,
    copy: nlCopy,
    dashboard: nlDashboard,
    errors: nlErrors,
    kiosk: nlKiosk,
    occasions: nlOccasions,
    photos: nlPhotos,
    places: nlPlaces,
    preview: nlPreview,
    properties: nlProperties,
    sections: nlSections,
    starter: nlStarter,
    sync: nlSync,
    translations: nlTranslations,
  },
  pt: {
    account: ptAccount,
    auth: ptAuth,
    common: ptCommon,
    copy: ptCopy,
    dashboard: ptDashboard,
    errors: ptErrors,
    kiosk: ptKiosk,
    occasions: ptOccasions,
    photos: ptPhotos,
    places: ptPlaces,
    preview: ptPreview,
    properties: ptProperties,
    sections: ptSections,
    starter: ptStarter,
    sync: ptSync,
    translations: ptTranslations,
  },
};
