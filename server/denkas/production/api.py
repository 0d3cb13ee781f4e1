from denkas.app import create_app
from denkas.database import create_pooled_engine
from denkas.production.runtime import create_production_runtime

app = create_app(create_production_runtime(create_pooled_engine))
