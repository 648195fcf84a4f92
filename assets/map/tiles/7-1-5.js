document.currentScript.tiles = {"7-8-40":"H4sIAAAAAAACA5NyrmDiYslJzEvRaHAQ0hRiYmCQYFZS5LwRbh8lKidboCrCozOT0eoi41bGetH5jAazGYVFNYV0+aXYczPzovLzc5WYNBgAyl4WzUUAAAA="}
