rules_version = '2';

// A collection without a match block is closed to every client: staff, provisioningTokens,
// hubKeys and the server-only documents.
//
// Rules are not filters, so each query repeats the conditions of its rule.
service cloud.firestore {
  match /databases/{database}/documents {
    // Rules run for every listener on every alert write, so the alerts rule calls this only once.
    function getDevice() {
      return get(/databases/$(database)/documents/devices/$(request.auth.token.deviceId)).data;
    }

    function hasTokenFor(siteId) {
      return request.auth != null && request.auth.token.siteId == siteId;
    }

    function isActive(device) {
      return device.get('revokedAt', null) == null;
    }

    function isActiveDeviceAt(siteId) {
      return hasTokenFor(siteId) && isActive(getDevice());
    }

    function isOwnDevice(deviceId) {
      return request.auth != null
        && request.auth.token.deviceId == deviceId
        && isActiveDeviceAt(request.auth.token.siteId);
    }

    function isDisplayAt(siteId) {
      return hasTokenFor(siteId)
        && request.auth.token.deviceKind == 'display'
        && isActive(getDevice());
    }

    // A shift token outlives its shift. The transaction that ends a shift clears openShiftId.
    function isOnTokenShift(device) {
      return isActive(device) && device.openShiftId == request.auth.token.shiftId;
    }

    function hasOpenShiftAt(siteId) {
      return hasTokenFor(siteId) && 'shiftId' in request.auth.token && isOnTokenShift(getDevice());
    }

    match /sites/{siteId} {
      allow get: if isActiveDeviceAt(siteId);
    }

    match /zones/{zoneId} {
      allow read: if isActiveDeviceAt(resource.data.siteId);
    }

    match /locations/{locationId} {
      function getZone() {
        return get(/databases/$(database)/documents/zones/$(resource.data.zoneId)).data;
      }

      allow read: if isActiveDeviceAt(getZone().siteId);
    }

    match /shifts/{shiftId} {
      allow read: if isActiveDeviceAt(resource.data.siteId) && resource.data.endedAt == null;
      allow get: if isActiveDeviceAt(resource.data.siteId)
        && request.auth.token.get('shiftId', null) == shiftId;
    }

    match /alerts/{alertId} {
      function getAlert() {
        return get(/databases/$(database)/documents/alerts/$(alertId)).data;
      }

      allow read: if hasOpenShiftAt(resource.data.siteId);
      // Only a resolved alert has notes.
      allow read: if isDisplayAt(resource.data.siteId)
        && resource.data.state in ['new', 'accepted', 'escalated'];

      match /events/{eventId} {
        allow read: if hasOpenShiftAt(getAlert().siteId);
      }
    }

    match /assistanceRequests/{requestId} {
      allow read: if hasOpenShiftAt(resource.data.siteId);
    }

    match /leaderboard/{entryId} {
      function getSite() {
        return get(/databases/$(database)/documents/sites/$(request.auth.token.siteId)).data;
      }

      allow read: if isDisplayAt(resource.data.siteId)
        && getSite().get('leaderboardEnabled', false) == true;
    }

    match /devices/{deviceId} {
      function isValidPushToken(pushToken) {
        return pushToken == null || (pushToken is string && pushToken.size() <= 4096);
      }

      allow get: if isOwnDevice(deviceId);
      allow update: if isOwnDevice(deviceId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['pushToken'])
        && isValidPushToken(request.resource.data.pushToken);
    }

    match /presence/{deviceId} {
      allow get: if isOwnDevice(deviceId);
      allow create, update: if isOwnDevice(deviceId)
        && request.resource.data.keys().hasOnly(['siteId', 'lastSeenAt'])
        && request.resource.data.siteId == request.auth.token.siteId
        && request.resource.data.lastSeenAt == request.time;
    }
  }
}
