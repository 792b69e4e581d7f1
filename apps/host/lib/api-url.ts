const DEFAULT_API_PORT = '8000';

interface ApiUrlSources {
  /** `EXPO_PUBLIC_API_URL` at build time. */
  configuredUrl: string | undefined;
  /** The bundler's `host:port`. Only a development session has one. */
  bundlerHostUri: string | undefined;
  /** `EXPO_PUBLIC_API_PORT` at build time. */
  port: string | undefined;
}

/** Returns the configured API address, else the API on the machine that runs the bundler. */
export function resolveApiUrl({ configuredUrl, bundlerHostUri, port }: ApiUrlSources): string {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (!bundlerHostUri) {
    throw new Error('EXPO_PUBLIC_API_URL must be set for a build that runs without the bundler');
  }
  const { hostname } = new URL(`http://${bundlerHostUri}`);
  return `http://${hostname}:${port || DEFAULT_API_PORT}`;
}
