import { FirebaseError } from 'firebase/app';

import { BackendError, type BackendErrorCode } from '../backend';

const CODE_BY_FIREBASE_CODE: Record<string, BackendErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/invalid-refresh-token': 'permissionDenied',
  'auth/invalid-user-token': 'permissionDenied',
  'auth/user-disabled': 'permissionDenied',
  'auth/user-token-expired': 'permissionDenied',
  // The Functions client reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/permission-denied': 'permissionDenied',
  'functions/unauthenticated': 'permissionDenied',
  unavailable: 'unreachable',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'permissionDenied',
};

export function toBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) {
    return error;
  }
  const code = error instanceof FirebaseError ? CODE_BY_FIREBASE_CODE[error.code] : undefined;
  return new BackendError(code ?? 'rejected', String(error));
}
