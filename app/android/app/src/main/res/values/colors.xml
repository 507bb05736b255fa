<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#BD4B00</color>
    <color name="icon_background">#0E110F</color>
</resources>
