from django.urls import path

from chalkline.accounts import views

urlpatterns = [
    path("auth/code", views.LoginCodeView.as_view()),
    path("auth/verify", views.VerifyLoginCodeView.as_view()),
    path("auth/providers", views.IdentityProviderListView.as_view()),
    path("auth/social", views.VerifyIdTokenView.as_view()),
    path("auth/refresh", views.RefreshTokensView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
