"""The files that let iOS and Android open a quiz link in the installed app."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from quizfern.context import Context
from quizfern.errors import NotFoundError
from quizfern.pages.router import METHODS

router = APIRouter(prefix="/.well-known")


@router.api_route("/apple-app-site-association", methods=METHODS)
def get_apple_association(context: Context) -> JSONResponse:
    settings = context.settings
    if not (settings.apple_team_id and settings.ios_bundle_id):
        raise NotFoundError("file")
    app_id = f"{settings.apple_team_id}.{settings.ios_bundle_id}"
    return JSONResponse({"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/q/*"}]}]}})


@router.api_route("/assetlinks.json", methods=METHODS)
def get_android_asset_links(context: Context) -> JSONResponse:
    settings = context.settings
    if not (settings.android_package and settings.android_certificate_fingerprints):
        raise NotFoundError("file")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return JSONResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
