const DEFAULT_API_PORT = '8000';

export function buildApiUrl(hostname: string, port?: string | null): string {
  return `http://${hostname}:${port ?? DEFAULT_API_PORT}/api/v1`;
}
