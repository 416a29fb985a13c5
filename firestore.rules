rules_version = '2';

// The app reaches Firestore only through the functions, which these rules do not bind. They hold
// any other client: whatever is not allowed here is closed.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /users/{uid} {
      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['useType'])
        && request.resource.data.useType in ['personal', 'professional'];
    }

    match /purchases/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /tickets/{id} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
