from fastapi import APIRouter

from certame.core.pagination import Page
from certame.reference.cnae import Cnae, search_cnaes
from certame.reference.lookup import LookupQuery
from certame.reference.municipalities import Municipality, search_municipalities

# These routes serve public data from memory, and so need no sign-in.
router = APIRouter(prefix="/reference", tags=["reference"])


@router.get("/cnaes")
def list_cnaes(q: LookupQuery = "") -> Page[Cnae]:
    return Page(items=search_cnaes(q), next_cursor=None)


@router.get("/municipalities")
def list_municipalities(q: LookupQuery = "") -> Page[Municipality]:
    return Page(items=search_municipalities(q), next_cursor=None)
