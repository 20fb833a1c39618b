"""The web checkout and the service that takes its payments."""

import fontpkg

from config.env import env

# The dotted path of a `chalkline.billing.payments.PaymentProvider`. Without one, nothing is sold.
PAYMENT_PROVIDER = env.str("PAYMENT_PROVIDER", default="")

# The app's in-app browser closes when it reaches this URL.
CHECKOUT_RETURN_URL = "chalkline://checkout-return"

# The checkout pages use the app's typeface.
STATICFILES_DIRS = [("inter", fontpkg.path("Inter").parent)]
