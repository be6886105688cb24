rules_version = '2';

// Whatever is not allowed here is denied: the feed, reminder rows, sign-in codes, roles and job
// state belong to the functions, whose Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // `delivery` is absent from the list: only checkPriceDrops writes it.
    function isValidPriceAlert(productId, data) {
      return productId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
        && hasExactFields(data, ['targetPrice', 'isArmed', 'updatedAt'])
        && data.targetPrice is int && data.targetPrice > 0 && data.targetPrice <= 99999999999
        && data.isArmed is bool
        && data.updatedAt == request.time;
    }

    function isValidPushToken(platform, data) {
      return platform in ['ios', 'android']
        && hasExactFields(data, ['platform', 'token', 'language', 'region', 'privacyMode'])
        && data.platform == platform
        && data.token is string && data.token.size() <= 4096
        && data.token.matches('[A-Za-z0-9:_-]+')
        && data.language in ['en', 'tr', 'de', 'fr', 'es', 'ar']
        && data.region in ['US', 'GB', 'DE', 'FR', 'ES', 'TR', 'AE']
        && data.privacyMode is bool;
    }

    match /users/{userId}/priceAlerts/{productId} {
      allow read, delete: if isOwner(userId);
      allow create, update: if isOwner(userId) && isValidPriceAlert(productId, request.resource.data);
    }

    match /users/{userId}/pushTokens/{platform} {
      allow read, delete: if isOwner(userId);
      allow create, update: if isOwner(userId) && isValidPushToken(platform, request.resource.data);
    }

    match /entitlements/{userId} {
      allow get: if isOwner(userId);
    }
  }
}
