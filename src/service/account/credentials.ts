export const MIN_PASSWORD_LENGTH = 8

export interface Credentials {
  email: string
  password: string
}

/** Mobile keyboards add capitals and trailing spaces. */
export const normaliseEmail = (input: string): string => input.trim().toLowerCase()

export const isEmail = (input: string): boolean => /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(normaliseEmail(input))
