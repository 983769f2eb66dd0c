rules_version = '2';

// Whatever is not named here is closed to every client, and reached only through the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A deleted account's token stays valid until it expires.
    function isLiveOwner(uid) {
      return isOwner(uid) && stored('users', uid).deletedAt == null;
    }

    function isMember(uid) {
      let user = stored('users', uid);
      return user.status == 'accepted' && user.deletedAt == null;
    }

    function hasRole(roles) {
      let user = stored('users', request.auth.uid);
      return user.role in roles && user.deletedAt == null;
    }

    function isVip() {
      let entitlement = stored('entitlements', request.auth.uid);
      return isMember(request.auth.uid) && entitlement.tier == 'vip'
        && entitlement.expiresAt > request.time.toMillis();
    }

    function isIn(pair) {
      return request.auth != null && request.auth.uid in pair.userIds && pair.active == true;
    }

    function canChat(pair) {
      return isIn(pair) && isMember(pair.userA) && isMember(pair.userB);
    }

    function isText(data, field, most) {
      return data.get(field, '') is string && data.get(field, '').size() <= most;
    }

    // Rules have no loops. Joining a list and splitting it again gives it back only if it holds strings.
    function isTextList(data, field, mostItems, mostLetters) {
      let items = data.get(field, []);
      return items is list && items.size() <= mostItems && (items.size() == 0
        || (items.join('\n').split('\n') == items && items.join('').size() <= mostLetters));
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
    }

    match /profiles/{uid} {
      allow get: if isOwner(uid);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    match /dailyCounters/{uid} {
      allow get: if isOwner(uid);
    }

    // A draft may hold text that is still too long, so these sizes only bound the document.
    match /drafts/{uid} {
      function isPrompt(prompts, index) {
        return prompts.size() <= index || (prompts[index].keys().hasOnly(['q', 'a'])
          && isText(prompts[index], 'q', 40) && isText(prompts[index], 'a', 2000));
      }

      function isPlace(place) {
        return place.keys().hasOnly(['cityId', 'city', 'region', 'lat', 'lng'])
          && place.cityId is int && place.lat is number && place.lng is number
          && isText(place, 'city', 200) && isText(place, 'region', 200);
      }

      function isDraft(draft) {
        let prompts = draft.get('prompts', []);
        return draft.keys().hasOnly(['step', 'firstName', 'birthdate', 'gender', 'pronouns',
            'genderWords', 'interestedIn', 'home', 'job', 'education', 'about', 'prompts', 'photoKeys'])
          && draft.get('step', 0) is int
          && isText(draft, 'firstName', 400) && isText(draft, 'birthdate', 10)
          && draft.get('gender', 'woman') in ['woman', 'man', 'nonbinary']
          && isText(draft, 'pronouns', 400) && isText(draft, 'genderWords', 400)
          && isTextList(draft, 'interestedIn', 3, 20)
          && (!('home' in draft) || isPlace(draft.home))
          && isText(draft, 'job', 400) && isText(draft, 'education', 400) && isText(draft, 'about', 4000)
          && prompts is list && prompts.size() <= 3
          && isPrompt(prompts, 0) && isPrompt(prompts, 1) && isPrompt(prompts, 2)
          && isTextList(draft, 'photoKeys', 6, 216);
      }

      allow get: if isOwner(uid);
      allow create, update: if isLiveOwner(uid) && isDraft(request.resource.data)
        && stored('users', uid).status in ['draft', 'waitlisted', 'changes_requested'];
    }

    match /preferences/{uid} {
      function arePreferences(chosen) {
        return chosen.keys().hasOnly(['match', 'message', 'request', 'lounge', 'previews', 'hiddenWords'])
          && chosen.get('match', true) is bool && chosen.get('message', true) is bool
          && chosen.get('request', true) is bool && chosen.get('lounge', true) is bool
          && chosen.get('previews', true) is bool
          && isTextList(chosen, 'hiddenWords', 100, 8000);
      }

      allow get: if isOwner(uid);
      allow create, update: if isLiveOwner(uid) && arePreferences(request.resource.data);
    }

    match /matches/{matchId} {
      allow get: if canChat(resource.data);
      allow list: if isIn(resource.data) && isMember(request.auth.uid);
    }

    match /channels/{channelId}/messages/{messageId} {
      allow read: if canChat(stored('matches', channelId));
    }

    match /channels/{channelId}/typing/{uid} {
      allow get: if canChat(stored('matches', channelId));
      allow create, update: if isOwner(uid) && canChat(stored('matches', channelId))
        && request.resource.data.keys().hasOnly(['until']) && request.resource.data.until is int;
    }

    // Only the recipient reads one, so nothing tells its sender that it was declined.
    match /directMessages/{id} {
      allow read: if isOwner(resource.data.toId) && resource.data.status == 'pending'
        && resource.data.withheld == false && isMember(request.auth.uid);
    }

    match /revisions/{feed} {
      allow get: if request.auth != null && (hasRole(['reviewer'])
        || (feed in ['reports', 'lounge'] && hasRole(['moderator']))
        || (feed == 'lounge' && isVip()));
    }
  }
}
