export const AUTH_PORT = 9099;
export const FIRESTORE_PORT = 8080;
export const HOST_PORT = 5001;
export const EXPO_PORT = 8081;
