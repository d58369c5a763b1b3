rules_version = '2';

// A client writes only the preferences in its own User document; the server writes everything else.
// A collection without a match block, such as deviceCredentials, is closed to every client.
// Rules are not filters: a query must constrain each field that its collection's rule reads.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembershipPath(orgId) {
      return /databases/$(database)/documents/memberships/$(orgId + '_' + request.auth.uid);
    }

    function getMembership(orgId) {
      return get(getMembershipPath(orgId)).data;
    }

    function isMember(orgId) {
      return request.auth != null && exists(getMembershipPath(orgId));
    }

    function isOwner(orgId) {
      return isMember(orgId) && getMembership(orgId).role == 'owner';
    }

    // Mirrors canAccessGreenhouse in domain/permissions.ts.
    function canAccessGreenhouse(orgId, greenhouseId) {
      return isMember(orgId) && (
        getMembership(orgId).role == 'owner'
        || getMembership(orgId).greenhouseIds.size() == 0
        || greenhouseId in getMembership(orgId).greenhouseIds
      );
    }

    function isValidPreferenceUpdate() {
      let user = request.resource.data;
      return user.diff(resource.data).affectedKeys().hasOnly(['locale', 'notificationsEnabled'])
        && user.locale in ['th', 'en']
        && user.notificationsEnabled is bool;
    }

    match /users/{userId} {
      // Checks the path, not the data, so that a document that does not exist yet reads as missing.
      allow get: if isUser(userId);
      allow list: if isUser(resource.data.id);
      allow update: if isUser(userId) && isValidPreferenceUpdate();
    }

    match /organisations/{orgId} {
      allow read: if isMember(resource.data.id);
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId);
      allow read: if isOwner(resource.data.orgId);
    }

    match /invites/{inviteId} {
      allow read: if isOwner(resource.data.orgId);
    }

    match /logEntries/{logEntryId} {
      allow read: if isOwner(resource.data.orgId);
    }

    match /greenhouses/{greenhouseId} {
      allow read: if canAccessGreenhouse(resource.data.orgId, resource.data.id);
      // Lets the app tell a deleted greenhouse from one that is not shared with the user.
      allow get: if request.auth != null && resource == null;
    }

    match /{collectionName}/{documentId} {
      allow read: if collectionName in [
          'alerts', 'commands', 'devices', 'equipment', 'equipmentRuns',
          'hourlyReadings', 'readings', 'rules', 'thresholds'
        ]
        && canAccessGreenhouse(resource.data.orgId, resource.data.greenhouseId);
    }
  }
}
