/** Real places, named by what the app finds there. */
export const SAMPLE_POSITIONS = {
  /** A lot of the International Premium Outlets. */
  highZone: { lat: 28.4738, lng: -81.4506 },
  /** A lot of the Vineland Premium Outlets. */
  elevatedZone: { lat: 28.3865, lng: -81.4917 },
  /** On Oak Ridge Road, a short walk east of `highZone`. */
  unflagged: { lat: 28.4729, lng: -81.4462 },
};
