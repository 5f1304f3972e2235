rules_version = '2';

// docs/sync.md describes the documents. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function canWrite(uid) {
      return isOwner(uid) && !exists(/databases/$(database)/documents/deletedUsers/$(uid));
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // Counts code points, as the app does. size() counts an emoji as two UTF-16 code units.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function hasValidMetadata(data, uid, id) {
      return data.id == id
        && data.ownerId == uid
        && data.updatedAt == request.time
        && data.revision is int
        && (data.deletedAt == null || data.deletedAt is timestamp);
    }

    // Refuses a late write, and makes a tombstone final.
    function isNextRevision() {
      return resource == null
        ? request.resource.data.revision == 1
        : resource.data.deletedAt == null
          && request.resource.data.revision == resource.data.revision + 1;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    match /users/{uid} {
      // Every other field of a profile, such as role or plan, belongs to the server.
      function isValidProfile(data) {
        return getChangedFields().hasOnly(['id', 'email', 'displayName', 'createdAt'])
          && data.id == uid
          && isText(data.email, 1, 256)
          && isText(data.displayName, 0, 40)
          && data.createdAt is timestamp;
      }

      allow get: if isOwner(uid);
      allow create, update: if canWrite(uid) && isValidProfile(request.resource.data);

      match /athletes/{athleteId} {
        function hasValidAthleteContent(data) {
          return data.deletedAt == null
            ? isText(data.name, 1, 40)
              && (data.position == null || isText(data.position, 0, 40))
              && (data.jerseyNumber == null
                || (data.jerseyNumber is int && data.jerseyNumber >= 0 && data.jerseyNumber <= 999))
            : data.name == 'Deleted athlete' && data.position == null && data.jerseyNumber == null;
        }

        function isValidAthlete(data) {
          return hasExactFields(data, ['id', 'ownerId', 'name', 'jerseyNumber', 'position',
              'createdAt', 'updatedAt', 'revision', 'deletedAt'])
            && hasValidMetadata(data, uid, athleteId)
            && data.createdAt is timestamp
            && hasValidAthleteContent(data);
        }

        allow read: if isOwner(uid);
        allow create, update: if canWrite(uid)
          && isValidAthlete(request.resource.data)
          && isNextRevision();
      }

      match /activities/{activityId} {
        function isSerialOrAbsent(serials, index) {
          return index >= serials.size() || isText(serials[index], 1, 64);
        }

        // Rules have no loops. Each element is checked, because a map could hold a mapping.
        function isSerialList(serials) {
          return serials is list && serials.size() >= 1 && serials.size() <= 8
            && isSerialOrAbsent(serials, 0) && isSerialOrAbsent(serials, 1)
            && isSerialOrAbsent(serials, 2) && isSerialOrAbsent(serials, 3)
            && isSerialOrAbsent(serials, 4) && isSerialOrAbsent(serials, 5)
            && isSerialOrAbsent(serials, 6) && isSerialOrAbsent(serials, 7);
        }

        function hasValidActivityContent(data) {
          return data.deletedAt == null
            ? isText(data.name, 1, 60) && isSerialList(data.deviceSerials)
            : data.name == 'Deleted activity' && data.deviceSerials == [];
        }

        function hasValidEnd(data) {
          return data.endedAt == null
            ? data.state == 'live'
            : data.endedAt is timestamp
              && data.endedAt >= data.startedAt
              && data.state in ['ended', 'downloaded', 'synced'];
        }

        function isValidActivity(data) {
          return hasExactFields(data, ['id', 'ownerId', 'name', 'type', 'state', 'startedAt',
              'endedAt', 'deviceSerials', 'installationId', 'updatedAt', 'revision', 'deletedAt'])
            && hasValidMetadata(data, uid, activityId)
            && data.type in ['training', 'rehab', 'match']
            && isText(data.installationId, 1, 64)
            && data.startedAt is timestamp
            && hasValidEnd(data)
            && hasValidActivityContent(data);
        }

        allow read: if isOwner(uid);
        allow create, update: if canWrite(uid)
          && isValidActivity(request.resource.data)
          && isNextRevision()
          && (resource == null
            || request.resource.data.installationId == resource.data.installationId);

        match /periods/{periodId} {
          // An error, which denies the request, if the activity does not exist.
          function getActivity() {
            return get(/databases/$(database)/documents/users/$(uid)/activities/$(activityId)).data;
          }

          // Only the validatePeriod function writes another syncState.
          function isValidPeriod(data) {
            return hasExactFields(data, ['id', 'ownerId', 'activityId', 'index', 'name', 'startAt',
                'endAt', 'syncState', 'failureReason', 'updatedAt', 'revision', 'deletedAt'])
              && hasValidMetadata(data, uid, periodId)
              && data.activityId == activityId
              && data.index is int && data.index >= 1
              && isText(data.name, 1, 60)
              && data.startAt is timestamp && data.endAt is timestamp
              && data.endAt >= data.startAt + duration.value(1, 's')
              && data.syncState == 'pending'
              && data.failureReason == null;
          }

          allow read: if isOwner(uid);
          allow create, update: if canWrite(uid)
            && isValidPeriod(request.resource.data)
            && request.resource.data.revision >= (resource == null ? 1 : resource.data.revision)
            && getActivity().deletedAt == null;
          allow delete: if canWrite(uid) && getActivity().deletedAt != null;
        }
      }
    }
  }
}
