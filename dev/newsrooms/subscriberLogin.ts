/** The login of the sample paywall at atlas-review.localhost. */
export const SUBSCRIBER_LOGIN = { email: "reader@example.org", password: "atlas-sample" };
