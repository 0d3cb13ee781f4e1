from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Base


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[str] = mapped_column(primary_key=True)
    name_tr: Mapped[str]
    name_en: Mapped[str]
    icon: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    sort_order: Mapped[int]
