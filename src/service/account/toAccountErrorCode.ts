export type AccountErrorCode =
  | 'invalidCredentials'
  | 'emailTaken'
  | 'invalidEmail'
  | 'weakPassword'
  | 'rateLimited'
  | 'disabled'
  | 'offline'
  | 'refused'

const ERROR_CODES: Record<string, AccountErrorCode> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/email-already-in-use': 'emailTaken',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'disabled',
  'auth/network-request-failed': 'offline',
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'offline'
}

export const toAccountErrorCode = (error: unknown): AccountErrorCode =>
  ERROR_CODES[(error as {code?: string} | null)?.code ?? ''] ?? 'refused'
