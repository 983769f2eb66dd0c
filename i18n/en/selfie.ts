export const text = { badge: 'Verified' };

export const errors = {
  outOfPoses_one: 'You’ve had {{limit}} poses today. You can have another within the hour.',
  outOfPoses_other: 'You’ve had {{limit}} poses today. You can have another in {{count}} hours.',
  poseExpired: 'That pose has expired. Get a new one and take another selfie.',
};
