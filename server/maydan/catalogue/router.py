from fastapi import APIRouter, Request, Response

from maydan.catalogue import service
from maydan.catalogue.schemas import CatalogueResponse
from maydan.core.caching import ResponseCache
from maydan.core.dependencies import AppResources

router = APIRouter(tags=["catalogue"])
_catalogue_cache = ResponseCache("catalogue", service.get_catalogue)


@router.get("/catalogue", response_model=CatalogueResponse, responses={304: {"description": "Not modified"}})
async def get_catalogue(request: Request, resources: AppResources) -> Response:
    return await _catalogue_cache.get_response(request, resources)
