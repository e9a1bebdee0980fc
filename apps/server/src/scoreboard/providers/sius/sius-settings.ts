export interface SiusSettings {
  clientId: string;
  clientSecret?: string;
  redirectUri: string;
  /** Origins of the sign-in and training services. */
  authUrl: string;
  apiUrl: string;
}
