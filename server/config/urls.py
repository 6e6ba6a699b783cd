from django.urls import path

from accounts.views import ProfileView, RequestCodeView, SignOutView, VerifyCodeView
from core.views import HealthView
from scores.views import LeaderboardView, ScoreCardImageView, ScoreCardsView, ScoresView

urlpatterns = [
    path("auth/request-code", RequestCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("me", ProfileView.as_view()),
    path("me/score-cards", ScoreCardsView.as_view()),
    path("scores", ScoresView.as_view()),
    path("leaderboard", LeaderboardView.as_view()),
    path("score-cards/<uuid:id>.png", ScoreCardImageView.as_view(), name="score-card-image"),
    path("health", HealthView.as_view()),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"
