export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pt'] as const;
export const FIELD_LIMITS = {} as const;
export const LIMITS = {} as const;
