rules_version = '2';

// Access is denied by default. All writes go through Cloud Functions, which validate the input and act only for the
// caller's user id, so no client can write a backup, an entitlement or a role directly.
service cloud.firestore {
  match /databases/{database}/documents {
    match /entitlements/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }
  }
}
