from fastapi import APIRouter, Request, Response

from maydan.catalogue import service
from maydan.catalogue.schemas import CatalogueResponse
from maydan.core.caching import create_conditional_response
from maydan.core.dependencies import DatabaseSession

router = APIRouter(tags=["catalogue"])


@router.get("/catalogue", response_model=CatalogueResponse, responses={304: {"description": "Not modified"}})
async def get_catalogue(request: Request, session: DatabaseSession) -> Response:
    catalogue = await service.get_catalogue(session)
    return create_conditional_response(request, catalogue.model_dump_json().encode())
