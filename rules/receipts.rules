// The account's copy of a receipt photo, outside the record sync. 700000 is `REMOTE_FILE_LIMIT_BYTES`.
match /users/{userId}/receipts/{fileName} {
  allow read, delete: if isUser(userId);
  allow create: if isUser(userId) && hasPro(userId) && request.resource.data.keys().hasOnly(['content'])
    && request.resource.data.content is bytes && request.resource.data.content.size() < 700000;
}
