rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function membership() {
      return get(/databases/$(database)/documents/memberships/$(request.auth.uid)).data;
    }

    // A removed phone keeps its sign-in, so the account alone is not enough.
    function inFamily(familyId) {
      return request.auth != null
        && membership().familyId == familyId
        && (request.auth.token.auth_time * 1000) in membership().signIns;
    }

    // An invite code can be stolen, so joining alone does not open the Inbox.
    function mayReadAlert() {
      let me = membership();
      return (me.mode != 'kid' && me.vouched)
        || resource.data.memberId == me.memberId
        || (me.mode != 'kid' && me.memberId in resource.data.recipientIds);
    }

    function isText(value, longest) {
      return value is string && value.size() >= 1 && value.size() <= longest;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['locale'])
        && isText(request.resource.data.locale, 35);
    }

    match /memberships/{userId} {
      allow get: if isUser(userId);
    }

    match /subscriptions/{familyId} {
      allow get: if inFamily(familyId);
      allow list: if inFamily(resource.data.familyId);
    }

    match /families/{familyId} {
      allow get: if inFamily(familyId);
      allow list: if inFamily(resource.data.id);

      match /members/{memberId} {
        allow read: if inFamily(familyId);
      }

      match /devices/{deviceId} {
        allow read: if inFamily(familyId);
        // So that a phone whose sign-in has ended learns of its removal. Both ids are random.
        allow get: if resource == null;
      }

      match /keys/{noticeId} {
        allow read: if inFamily(familyId);
      }

      match /keyLinks/{deviceId} {
        allow read: if inFamily(familyId);
      }

      match /keyGrants/{grantId} {
        allow read: if inFamily(familyId) && isUser(resource.data.userId);
      }

      match /listState/{stateId} {
        allow read: if inFamily(familyId);
      }

      match /alerts/{alertId} {
        allow read: if inFamily(familyId) && mayReadAlert();
      }
    }
  }
}
