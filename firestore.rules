rules_version = '2';

// Whatever has no rule here is denied to every client. See docs/data-access.md.
// Rules cannot import, so a comment names the constant in domain/src that each limit repeats.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function changesOnly(fields) {
      return getChangedFields().hasOnly(fields);
    }

    function isUnchanged(field) {
      return !(field in getChangedFields());
    }

    // One trimmed, non-empty line.
    function isName(value, maxLength) {
      return value is string && value.size() <= maxLength && value.matches('\\S([^\\r\\n]*\\S)?');
    }

    match /users/{userId} {
      // Every field is optional, so an absent one is checked as a valid default.
      function isAlertPrefs(prefs) {
        let fields = ['paperLow', 'ribbonLow', 'printerError', 'offline', 'thresholdPct', 'mutedBoothIds'];
        let thresholdPct = prefs.get('thresholdPct', 15);
        let mutedBoothIds = prefs.get('mutedBoothIds', []);
        return prefs.keys().hasOnly(fields)
          && prefs.get('paperLow', true) is bool
          && prefs.get('ribbonLow', true) is bool
          && prefs.get('printerError', true) is bool
          && prefs.get('offline', true) is bool
          // MIN_THRESHOLD_PCT, MAX_THRESHOLD_PCT
          && thresholdPct is int && thresholdPct >= 5 && thresholdPct <= 50
          // MAX_BOOTHS_PER_ORGANIZATION
          && mutedBoothIds is list && mutedBoothIds.size() <= 2000
          // Rules have no loops, so the IDs are checked as one string.
          && mutedBoothIds.join('/').matches('([A-Za-z0-9_-]{1,128}(/|$))*');
      }

      allow get: if isUser(userId);

      match /settings/alertPrefs {
        allow get: if isUser(userId);
        allow create, update: if isUser(userId) && isAlertPrefs(request.resource.data);
      }

      match /pushTokens/{tokenId} {
        allow read: if isUser(userId);
      }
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

      function isBoothSettingsUpdate(booth) {
        return changesOnly(['name', 'counterVisible', 'counterLabel', 'counterBaseline'])
          // BOOTH_NAME_MAX_LENGTH
          && (isUnchanged('name') || isName(booth.name, 60))
          && (isUnchanged('counterVisible') || booth.counterVisible is bool)
          // COUNTER_LABEL_MAX_LENGTH
          && (isUnchanged('counterLabel') || isName(booth.counterLabel, 24))
          && (isUnchanged('counterBaseline') || booth.counterBaseline is int);
      }

      allow get: if isMember();
      // ORGANIZATION_NAME_MAX_LENGTH
      allow update: if isOwner() && changesOnly(['name']) && isName(request.resource.data.name, 60);

      match /members/{userId} {
        allow read: if isMember();
      }

      match /booths/{boothId} {
        allow read: if isMember();
        allow update: if isOwner() && isBoothSettingsUpdate(request.resource.data);
      }

      match /printerStatuses/{boothId} {
        allow read: if isMember();
      }

      match /alerts/{alertId} {
        allow read: if isMember() && isUser(resource.data.userId);
        allow update: if isMember()
          && isUser(resource.data.userId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt == request.time;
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
