document.currentScript.tiles = {"7-120-20":"H4sIAAAAAAACA5PyqWDiYslJzEvRaHAQMhJiYmCQYFbS4nwks4ezykRQRK70DqO/QzLXYsbITsapjMqp9v5+UiaCISEG3D2MSnmi/FLsuZl5Ufn5uUpMGgwAV+AvBk4AAAA="}
