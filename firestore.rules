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
        let fields = ['paperLow', 'paperRunOut', 'ribbonLow', 'printerError', 'softwareCrash', 'offline',
          'thresholdPct', 'mutedBoothIds'];
        let thresholdPct = prefs.get('thresholdPct', 15);
        let mutedBoothIds = prefs.get('mutedBoothIds', []);
        return prefs.keys().hasOnly(fields)
          && prefs.get('paperLow', true) is bool
          && prefs.get('ribbonLow', true) is bool
          && prefs.get('printerError', true) is bool
          && prefs.get('paperRunOut', true) is bool
          && prefs.get('softwareCrash', true) is bool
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

      match /chatMessages/{messageId} {
        allow read: if isUser(userId);
      }

      match /pushTokens/{tokenId} {
        allow read: if isUser(userId);
      }
    }

    match /shopItems/{shopItemId} {
      allow read: if isSignedIn();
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

      function getBoothPath(boothId) {
        return /databases/$(database)/documents/organizations/$(orgId)/booths/$(boothId);
      }

      function isBoothId(boothId) {
        return boothId is string && boothId.matches('[A-Za-z0-9_-]+');
      }

      // A write calls this or isBoothOnline, never both: MAX_BATCH_SIZE allows it one lookup.
      function hasBooth(boothId) {
        return exists(getBoothPath(boothId));
      }

      function isBoothOnline(boothId) {
        let booth = get(getBoothPath(boothId)).data;
        // OFFLINE_TIMEOUT_MS
        return booth.online && request.time < booth.lastSeenAt + duration.value(90, 's');
      }

      // A write that the SDK queued on a stalled connection arrives after its expiresAt.
      function isExpiry(expiresAt, ttlSec) {
        // 15 s allow for the error of the phone's clock correction.
        return expiresAt > request.time && expiresAt <= request.time + duration.value(ttlSec + 15, 's');
      }

      // getImageKey
      function isOptionalImageKey(key, purpose) {
        return key == null
          || (key is string && key.matches('organizations/' + orgId + '/' + purpose + '/[A-Za-z0-9_-]{1,128}[.]jpg'));
      }

      function isUnlockPayload(payload) {
        return payload.keys().hasOnly(['unlockMinutes'])
          && payload.unlockMinutes is int
          // UNLOCK_MAX_MINUTES
          && payload.unlockMinutes >= 1 && payload.unlockMinutes <= 120;
      }

      function isControlCommand(command) {
        return command.type in ['start', 'stop', 'restart', 'shutdown']
          && (command.payload == {} || (command.type == 'start' && isUnlockPayload(command.payload)))
          // COMMAND_TTL_MS
          && isExpiry(command.expiresAt, 60)
          && isBoothOnline(command.boothId);
      }

      function isLockRefresh(command) {
        return command.type == 'lockRefresh' && command.payload == {} && command.expiresAt == null
          && hasBooth(command.boothId);
      }

      function isNewCommand(command) {
        let fields = ['boothId', 'type', 'payload', 'status', 'createdBy', 'createdAt', 'expiresAt'];
        return command.keys().hasOnly(fields)
          && isBoothId(command.boothId)
          && command.status == 'pending'
          && command.createdBy == request.auth.uid
          && command.createdAt == request.time
          && (isLockRefresh(command) || isControlCommand(command));
      }

      function isNewMessage(message) {
        let fields = ['boothId', 'text', 'bgColor', 'imageKey', 'status', 'createdBy', 'sentAt', 'expiresAt'];
        return message.keys().hasOnly(fields)
          && isBoothId(message.boothId) && hasBooth(message.boothId)
          // MESSAGE_MAX_LENGTH. A pattern counts code points, which is never more than the app counts.
          && message.text is string && message.text.matches('(?s).{1,200}')
          && message.bgColor is string && message.bgColor.matches('#[0-9a-f]{6}')
          && isOptionalImageKey(message.imageKey, 'message')
          && message.status == 'sent'
          && message.createdBy == request.auth.uid
          && message.sentAt == request.time
          // MESSAGE_TTL_MS
          && isExpiry(message.expiresAt, 3600);
      }

      function isBoothSettingsUpdate(booth) {
        return changesOnly(['name', 'counterVisible', 'counterLabel', 'counterBaseline', 'lockEnforced', 'lockImageKey'])
          // BOOTH_NAME_MAX_LENGTH
          && (isUnchanged('name') || isName(booth.name, 60))
          && (isUnchanged('counterVisible') || booth.counterVisible is bool)
          // COUNTER_LABEL_MAX_LENGTH
          && (isUnchanged('counterLabel') || isName(booth.counterLabel, 24))
          && (isUnchanged('counterBaseline') || booth.counterBaseline is int)
          && (isUnchanged('lockEnforced') || booth.lockEnforced is bool)
          && (isUnchanged('lockImageKey') || isOptionalImageKey(booth.lockImageKey, 'lock'));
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
        allow create: if isMember() && isNewCommand(request.resource.data);
      }

      match /templates/{templateId} {
        allow read: if isMember();
      }

      match /templateDeliveries/{deliveryId} {
        allow read: if isMember();
      }

      match /purchases/{purchaseId} {
        allow read: if isMember();
      }

      match /events/{eventId} {
        allow read: if isMember();
      }

      match /albums/{eventId} {
        allow read: if isMember();
      }

      match /photos/{photoId} {
        allow read: if isMember();
      }

      match /guestbookClips/{clipId} {
        allow read: if isMember();
      }

      match /statBuckets/{bucketId} {
        allow read: if isMember();
      }

      match /fleetStatBuckets/{bucketId} {
        allow read: if isMember();
      }

      match /messages/{messageId} {
        allow read: if isMember();
        allow create: if isMember() && isNewMessage(request.resource.data);
      }
    }
  }
}
