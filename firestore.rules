rules_version = '2';

// Whatever has no rule here is denied to every client. See docs/data-access.md.
// Rules cannot import, so a comment names the constant in domain/src that each limit repeats.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // One trimmed, non-empty line.
    function isName(value, maxLength) {
      return value is string && value.size() <= maxLength && value.matches('\\S([^\\r\\n]*\\S)?');
    }

    match /users/{userId} {
      allow get: if isSignedIn() && request.auth.uid == userId;
    }

    match /organizations/{orgId} {
      // The Member document decides, never a token claim, so that a removal takes effect at once.
      function getMember() {
        return get(/databases/$(database)/documents/organizations/$(orgId)/members/$(request.auth.uid)).data;
      }

      function isMember() {
        return isSignedIn() && getMember().status == 'active';
      }

      function isOwner() {
        return isMember() && getMember().role == 'owner';
      }

      function isBoothOnline(boothId) {
        let booth = get(/databases/$(database)/documents/organizations/$(orgId)/booths/$(boothId)).data;
        // OFFLINE_TIMEOUT_MS
        return booth.online && request.time < booth.lastSeenAt + duration.value(90, 's');
      }

      function isNewCommand(command) {
        let fields = ['boothId', 'type', 'payload', 'status', 'createdBy', 'createdAt', 'expiresAt'];
        return command.keys().hasOnly(fields)
          && command.boothId is string
          && command.boothId.matches('[A-Za-z0-9_-]+')
          && command.type in ['start', 'stop', 'restart', 'shutdown']
          && command.payload == {}
          && command.status == 'pending'
          && command.createdBy == request.auth.uid
          && command.createdAt == request.time
          // A write that the SDK queued on a stalled connection arrives after its expiresAt.
          && command.expiresAt > request.time
          // COMMAND_TTL_MS, plus 15 s for the error of the phone's clock correction.
          && command.expiresAt <= request.time + duration.value(75, 's');
      }

      allow get: if isMember();
      // ORGANIZATION_NAME_MAX_LENGTH
      allow update: if isOwner() && changesOnly(['name']) && isName(request.resource.data.name, 60);

      match /members/{userId} {
        allow read: if isMember();
      }

      match /booths/{boothId} {
        allow read: if isMember();
        // BOOTH_NAME_MAX_LENGTH
        allow update: if isOwner() && changesOnly(['name']) && isName(request.resource.data.name, 60);
      }

      match /printerStatuses/{boothId} {
        allow read: if isMember();
      }

      match /commands/{commandId} {
        allow read: if isMember();
        allow create: if isMember()
          && isNewCommand(request.resource.data)
          && isBoothOnline(request.resource.data.boothId);
      }
    }
  }
}
