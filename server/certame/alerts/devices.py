from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from certame.alerts.models import Device
from certame.alerts.schemas import DeviceRequest


def register_device(session: Session, auth_session_id: UUID, device: DeviceRequest) -> None:
    """Assign the push token to this sign-in, and remove it from the phone's previous one."""
    session.execute(
        delete(Device).where(
            Device.token == device.token, Device.auth_session_id != auth_session_id
        )
    )
    values = device.model_dump()
    session.execute(
        insert(Device)
        .values(auth_session_id=auth_session_id, **values)
        .on_conflict_do_update(index_elements=[Device.auth_session_id], set_=values)
    )
