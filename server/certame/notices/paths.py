"""The URL path of a notice. A control number ends in `/year`, and the slash may be unencoded."""

from starlette.convertors import StringConvertor, register_url_convertor


class NoticeIdConvertor(StringConvertor):
    # Unlike the `path` convertor, this leaves the segments after the id to other routes.
    regex = r"[^/]+(?:/\d{4})?"


register_url_convertor("notice_id", NoticeIdConvertor())

NOTICE_PATH = "/notices/{notice_id:notice_id}"
